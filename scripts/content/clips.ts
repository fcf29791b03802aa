import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { ROOT, type Pronunciations, type Source, type Take } from './source';

export const AUDIO_DIRECTORY = path.join(ROOT, 'assets/audio');
export const MANIFEST_FILE = path.join(ROOT, 'assets/clips.json');

// Metro stalls on a folder with thousands of assets.
const FOLDER_COUNT = 128;

export type Voice = 'af_heart' | 'am_michael';

export interface Clip {
  name: string;
  text: string;
  voice: Voice;
  /** Set for a headword, which is spoken from its stored pronunciation. */
  ipa: string | null;
  /** IPA for the words of a sentence that the phonemizer can't be trusted with. */
  readings: Record<string, string>;
  /** Heteronyms in the sentence whose sense nobody has stored yet. */
  undecided: string[];
  /** Another delivery, for a clip that came out badly with the usual one. */
  take?: Take;
}

export const clipName = {
  word: (wordId: string): string => `w_${wordId}`,
  example: (wordId: string, index: number): string => `e_${wordId}_${index + 1}`,
  phrase: (phraseId: string): string => `p_${phraseId}`,
};

export const SPOKEN_WORD = /\p{L}+(?:'\p{L}+)*/gu;

function digest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

export function clipPath(name: string): string {
  const folder = digest(name).readUInt32BE() % FOLDER_COUNT;
  return `${String(folder).padStart(3, '0')}/${name}.mp3`;
}

export function clipKey({ text, voice, ipa, readings, take }: Clip): string {
  const parts = [text, voice, ipa, readings, ...(take ? [take] : [])];
  return digest(JSON.stringify(parts)).toString('hex', 0, 8);
}

function sentenceClip(name: string, text: string, voice: Voice, stored: Pronunciations): Clip {
  const clip: Clip = { name, text, voice, ipa: null, readings: {}, undecided: [] };
  for (const [word] of text.toLowerCase().matchAll(SPOKEN_WORD)) {
    const isHeteronym = Object.hasOwn(stored.heteronyms, word);
    if (!isHeteronym && !Object.hasOwn(stored.always, word)) continue;
    const sense = stored.senses[name]?.[word] ?? '';
    const reading = isHeteronym ? stored.heteronyms[word]?.[sense] : stored.always[word];
    if (reading) clip.readings[word] = reading;
    else clip.undecided.push(word);
  }
  return clip;
}

export function listClips({ categories, lessons, pronunciations }: Source): Clip[] {
  const wordClips = lessons
    .flatMap((lesson) => lesson.words)
    .flatMap(({ id, lemma, ipa, examples }): Clip[] => [
      { name: clipName.word(id), text: lemma, voice: 'af_heart', ipa, readings: {}, undecided: [] },
      ...examples.map((text, index) =>
        sentenceClip(clipName.example(id, index), text, 'af_heart', pronunciations),
      ),
    ]);
  const phraseClips = categories.flatMap((category) =>
    category.phrases.map(({ id, text }, index) =>
      sentenceClip(clipName.phrase(id), text, index % 3 === 2 ? 'am_michael' : 'af_heart', pronunciations),
    ),
  );
  return [...wordClips, ...phraseClips].map((clip) => ({ ...clip, take: pronunciations.takes[clip.name] }));
}

/** The key that each committed clip was made from, by clip name. */
export function readManifest(): Record<string, string> {
  return JSON.parse(readFileSync(MANIFEST_FILE, 'utf8')) as Record<string, string>;
}

export function isCurrent(clip: Clip, manifest: Record<string, string>): boolean {
  return manifest[clip.name] === clipKey(clip) && existsSync(path.join(AUDIO_DIRECTORY, clipPath(clip.name)));
}

export function leftoverFiles(clips: readonly Clip[]): string[] {
  const wanted = new Set(clips.map((clip) => path.normalize(clipPath(clip.name))));
  return readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.mp3') && !wanted.has(file),
  );
}
