import { toWords, toWordsOrdinal } from 'number-to-words';

import { wordsOf } from './text';

const BRITISH_TO_AMERICAN: readonly (readonly [RegExp, string])[] = [
  [/(col|fav|flav|hon|hum|lab|neighb|harb|rum|behavi|sav|endeav|vap|od|arm|vig|cand|rig|splend)our/, '$1or'],
  [/(cent|theat|met|lit|fib|somb|meag|calib)re(s?)$/, '$1er$2'],
  [/(\w{3}[iy])s(e|ed|es|er|ers|ing|ation|ations)$/, '$1z$2'],
  [/(travel|cancel|label|model|fuel|dial|signal|level|counsel|marvel|gruel|total|wool)l(?=[eio])/, '$1'],
  [/(def|off|lic|pret)ence/, '$1ense'],
  [/(catal|dial|anal)ogue/, '$1og'],
  [/^(enrol|fulfil|instal|skil|wil)(?=$|s$|ment|ful)/, '$1l'],
  [/^practis/, 'practic'],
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
  // After a noun, 's is more often a possessive.
  [/^(it|he|she|that|there|here|what|who|where|when|why|how|\w+(?:one|body|thing))'s$/, ['is', 'has']],
];

function writtenOut(word: string): string[] {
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
  return [
    cardinal,
    cardinal.replace(/^one /, 'a '),
    cardinal.replace(/^one /, ''),
    cardinal.replace(/hundred (?!thousand)/, 'hundred and '),
    oneByOne,
    oneByOne.replaceAll('zero', 'oh'),
    ...inPairs,
  ];
}

/** Other ways to write a word of a sentence, each as a list of words. */
export function longForms(word: string): string[][] {
  return [...writtenOut(word), ...spokenNumbers(word)].map(wordsOf);
}

/** Writes out the signs that stand for a spoken word. */
export function spellOutSigns(text: string): string {
  return text
    .replace(/\$\s*1(?![\d,.]\d|\d)/g, '1 dollar')
    .replace(/\$\s*(\d+(?:,\d{3})*)/g, '$1 dollars')
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/(\d):00/g, '$1')
    .replace(/(\d)\s*%/g, '$1 percent');
}
