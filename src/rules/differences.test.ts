import { expect, it } from 'vitest';

import { markDifferences } from './differences';

it.each([
  ['schedule', 'skhedule', 's[c]hedule'],
  ['schedule', 'schedul', 'schedul[e]'],
  ['abroad', 'abroads', 'abroa[d]'],
  ['X-ray', 'x rai', 'X-ra[y]'],
  ['café', 'CAFE', 'café'],
  ['cat', '', '[c][a][t]'],
  ['Where can I check in?', 'where can we check in', 'Where can [I] check in?'],
  ['Where can I check in?', 'where I check', 'Where [can] I check [in]?'],
  ["I don't need two bags.", 'I do not need 2 bugs', "I don't need two [bags]."],
])('shows %j typed as %j as %j', (target, typed, shown) => {
  const segments = markDifferences(target, typed);
  expect(segments.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('')).toBe(shown);
});
