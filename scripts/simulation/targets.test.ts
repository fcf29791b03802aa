import { expect, it } from 'vitest';

import { shortfalls, type Figures } from './targets';

const onTarget: Figures = {
  met: 1000,
  remembered: 950,
  rememberedNextDay: 0,
  known: 0,
  due: 0,
  meanItems: 0,
  mostItems: 95,
};
const without = { ...onTarget, remembered: 850 };

it('passes figures that just reach the targets', () => {
  expect(shortfalls(onTarget, without)).toEqual([]);
});

it('names each target that is missed', () => {
  expect(shortfalls({ ...onTarget, remembered: 949 }, { ...without, remembered: 0 })).toEqual([
    expect.stringContaining('95%'),
  ]);
  expect(shortfalls(onTarget, { ...without, remembered: 851 })).toEqual([expect.stringContaining('a third')]);
  expect(shortfalls({ ...onTarget, mostItems: 96 }, without)).toEqual([expect.stringContaining('95 items')]);
});
