import { toWords, toWordsOrdinal } from 'number-to-words';

import { wordsOf } from './text';

const BRITISH_TO_AMERICAN: readonly (readonly [RegExp, string])[] = [
  [/(col|fav|flav|hon|hum|lab|neighb|harb|rum|behavi|sav|endeav|vap|od|arm|vig|cand|rig|splend)our/, '$1or'],
  [/(cent|theat|met|lit|fib|somb|meag|calib)re(s?)$/, '$1er$2'],
  // Before the rule for -ise, which would make it "practize".
  [/^practis/, 'practic'],
  [/(\w{3}[iy])s(e|ed|es|er|ers|ing|ation|ations)$/, '$1z$2'],
  [/(travel|cancel|label|model|fuel|dial|signal|level|counsel|marvel|gruel|total|wool)l(?=[eio])/, '$1'],
  [/(def|off|lic|pret)ence/, '$1ense'],
  [/(catal|dial|anal)ogue/, '$1og'],
  [/^(enrol|fulfil|instal)(?=$|s$|ment)/, '$1l'],
  [/^(skil|wil)ful/, '$1lful'],
  [/^(learn|burn)t$/, '$1ed'],
  [/^(spel|spil|smel)t$/, '$1led'],
  [/^(an|p|encyclop)ae/, '$1e'],
  [/^manoeuvre/, 'maneuver'],
  [/^speciality/, 'specialty'],
  [/^artefact/, 'artifact'],
  [/^chilli(?=$|es$)/, 'chili'],
  [/^programme(?=s?$)/, 'program'],
  [/^grey/, 'gray'],
  [/^cheque/, 'check'],
  [/^tyre/, 'tire'],
  [/^kerb/, 'curb'],
  [/^cos(?=y|ier)/, 'coz'],
  [/^mould/, 'mold'],
  [/^plough/, 'plow'],
  [/^scept/, 'skept'],
  [/^mum(?=$|'s$|s$)/, 'mom'],
  [/^pyjama/, 'pajama'],
  [/^jewellery/, 'jewelry'],
  [/^aeroplane/, 'airplane'],
  [/^ageing/, 'aging'],
  [/^judgement/, 'judgment'],
  [/^doughnut/, 'donut'],
  [/^omelette/, 'omelet'],
  [/^yoghurt/, 'yogurt'],
  [/^draught/, 'draft'],
  [/^(to|after|back)wards$/, '$1ward'],
  [/^ok$/, 'okay'],
];

export function toAmerican(word: string): string {
  return BRITISH_TO_AMERICAN.reduce((result, [british, american]) => result.replace(british, american), word);
}

const IRREGULAR_CONTRACTIONS = new Map([
  ["can't", ['cannot', 'can not']],
  ["won't", ['will not']],
  ["let's", ['let us']],
]);

const CONTRACTIONS: readonly (readonly [RegExp, readonly string[]])[] = [
  [/^(.+)n't$/, ['not']],
  [/^(.+)'m$/, ['am']],
  [/^(.+)'re$/, ['are']],
  [/^(.+)'ve$/, ['have']],
  [/^(.+)'ll$/, ['will']],
  [/^(.+)'d$/, ['would', 'had']],
  [/^(.+)'s$/, ['is', 'has']],
];

// After a noun, 's is a possessive unless the next word can't be what is owned.
const OWNS_NOTHING = /^(it|he|she|that|there|here|what|who|where|when|why|how|name|\w*(?:one|body|thing))'s$/;
const NEVER_OWNED = /^(an?|the|so|too|not|up|in|on|at|been|got|\w{2,}ing)$/;

function writtenOut(word: string, nextWord: string): string[] {
  if (word !== "let's" && word.endsWith("'s") && !OWNS_NOTHING.test(word) && !NEVER_OWNED.test(nextWord))
    return [];
  return (
    IRREGULAR_CONTRACTIONS.get(word) ??
    CONTRACTIONS.flatMap(([pattern, endings]) => {
      const stem = pattern.exec(word)?.[1];
      return stem ? endings.map((ending) => `${stem} ${ending}`) : [];
    })
  );
}

function spokenNumbers(word: string): string[] {
  const [, digits, ordinalEnding] = /^(\d{1,12})(st|nd|rd|th)?$/.exec(word) ?? [];
  if (!digits) return [];
  if (ordinalEnding) return [toWordsOrdinal(digits)];
  const cardinal = toWords(digits);
  const oneByOne = [...digits].map((digit) => toWords(digit)).join(' ');
  // Rooms, flights and years are said in pairs: "two fourteen".
  const inPairs = digits.length > 2 ? [`${toWords(digits.slice(0, -2))} ${toWords(digits.slice(-2))}`] : [];
  const cardinals = [cardinal, cardinal.replace(/hundred (?!thousand)/, 'hundred and ')];
  return [
    ...cardinals.flatMap((said) => [said, said.replace(/^one /, 'a '), said.replace(/^one /, '')]),
    oneByOne,
    oneByOne.replaceAll('zero', 'oh'),
    ...inPairs,
  ];
}

/** Other ways to write a word of a sentence, each as a list of words. */
export function longForms(word: string, nextWord: string = ''): string[][] {
  return [...writtenOut(word, nextWord), ...spokenNumbers(word)].map(wordsOf);
}

/** Writes out the signs that stand for a spoken word. */
export function spellOutSigns(text: string, saysOClock: boolean = false): string {
  return text
    .replace(/\$\s*1(?![\d,.]\d|\d)/g, '1 dollar')
    .replace(/\$\s*(\d+(?:,\d{3})*)/g, '$1 dollars')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d):00(?:\s*o'clock)?/g, saysOClock ? "$1 o'clock" : '$1')
    .replace(/(\d)\s*%/g, '$1 percent');
}
