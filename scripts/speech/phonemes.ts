import { phonemize } from 'phonemizer';

import { SPOKEN_WORD, type Clip } from '../content/clips';
import type { Take } from '../content/source';

type Rewrites = readonly (readonly [RegExp, string])[];

// Kokoro was trained on one symbol for each diphthong and affricate, and T for the American flap.
const TO_KOKORO: Rewrites = [
  [/eɪ/g, 'A'],
  [/aɪ/g, 'I'],
  [/aʊ/g, 'W'],
  [/ɔɪ/g, 'Y'],
  [/oʊ/g, 'O'],
  [/dʒ/g, 'ʤ'],
  [/tʃ/g, 'ʧ'],
  [/r/g, 'ɹ'],
  [/ɾ/g, 'T'],
];

const FROM_ESPEAK: Rewrites = [
  [/ʔn̩/g, 'tn'],
  [/(.)\u0329/g, 'ᵊ$1'],
  [/ð([ˈˌ]?)eɪˈ?ɚɹ?/g, 'ð$1ɛɹ'],
  [/ʌɹ/g, 'ɜɹ'],
  [/ɚɹ?/g, 'əɹ'],
  [/ɜːɹ?/g, 'ɜɹ'],
  [/ː/g, ''],
  [/o(?!ʊ)/g, 'ɔ'],
  [/ʲ/g, ''],
  [/x/g, 'k'],
  [/ʔ/g, 't'],
];

// Kokoro may cut a lone word's last symbol short ("match" as "mat"), and two symbols get more time.
const SPLIT_END: Rewrites = [
  [/ʤ$/, 'dʒ'],
  [/ʧ$/, 'tʃ'],
  [/O$/, 'oʊ'],
];

// With no stress mark, Kokoro swallows the word "I".
const AUDIBLE_I: Rewrites = [[/(?<=^| )I(?= |$)/g, 'ˌI']];

const VOWEL = 'AIWYOaeiuæɑɔəɛɜɪʊʌ';

const FROM_DICTIONARY: Rewrites = [
  [new RegExp(`([ˈˌ])([^${VOWEL}]+)`, 'g'), '$2$1'],
  [new RegExp(`(?<=[${VOWEL}]ɹ?)t(?=[${VOWEL}])(?!ən)`, 'g'), 'T'],
  // Dictionaries leave a word of one syllable unmarked, and Kokoro would mumble it.
  [new RegExp(`^([^ˈˌ${VOWEL}]*)(?=[^ˈˌ]*$)`), '$1ˈ'],
];

function rewrite(text: string, ...tables: Rewrites[]): string {
  return tables.flat().reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

export function fromIpa(ipa: string): string {
  return rewrite(ipa, TO_KOKORO, FROM_DICTIONARY);
}

/** Nonsense words hold the place of stored readings, so their neighbors keep their weak forms. */
const STAND_IN = { beforeConsonant: 'zog', beforeVowel: 'ozog', spoken: /(?:[ˈˌ]?O)?z[ˈˌ]?ɑɡ/g };

async function fromSentence({ text, readings }: Clip): Promise<string> {
  const stored: string[] = [];
  const masked = text.replace(SPOKEN_WORD, (word) => {
    if (!Object.hasOwn(readings, word.toLowerCase())) return word;
    const phonemes = fromIpa(readings[word.toLowerCase()] ?? '');
    stored.push(phonemes);
    return new RegExp(`^[ˈˌ]?[${VOWEL}]`).test(phonemes) ? STAND_IN.beforeVowel : STAND_IN.beforeConsonant;
  });
  // The phonemizer drops punctuation, which Kokoro needs for intonation.
  const pieces = masked.split(/(\s*[,.?!:"]+\s*)/);
  let spoken = '';
  for (const [index, piece] of pieces.entries()) {
    const isWords = index % 2 === 0 && piece !== '';
    spoken += isWords
      ? rewrite((await phonemize(piece, 'en-us')).join(' '), FROM_ESPEAK, TO_KOKORO, AUDIBLE_I)
      : piece;
  }
  if ((spoken.match(STAND_IN.spoken) ?? []).length !== stored.length) {
    throw new Error(`Can't place the stored readings in "${text}"`);
  }
  return spoken.replace(STAND_IN.spoken, () => stored.shift() ?? '');
}

function fromHeadword(ipa: string, { ending, splitEnd }: Take = {}): string {
  return rewrite(fromIpa(ipa), splitEnd ? SPLIT_END : []) + (ending ?? '');
}

export async function phonemesOf(clip: Clip): Promise<string> {
  return clip.ipa === null ? fromSentence(clip) : fromHeadword(clip.ipa, clip.take);
}
