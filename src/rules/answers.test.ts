import { describe, expect, it } from 'vitest';

import { word } from '../../tests/support/course';
import { checkTyped, inputProblem, productionProblem } from './answers';

const verdict = (target: string, typed: string): string => checkTyped(target, typed).verdict;

describe('a typed word', () => {
  it.each([
    ['schedule', '  Schedule '],
    ["don't", 'Don’t'],
    ['café', 'cafe'],
    ['cafe', 'cafe\u0301'],
    ['color', 'colour'],
    ['hello', 'hello.'],
    ['hello', '“hello”'],
    ['hello', 'ｈｅｌｌｏ'],
    ['hello', 'hello 😀'],
    ['hello', 'hel\u200blo'],
    ['check-in', 'check in'],
    ['X-ray', 'xray'],
    ['wake up', 'wake \u00a0 up'],
  ])('%j is correct as %j', (target, typed) => {
    expect(verdict(target, typed)).toBe('correct');
  });

  it.each([
    ['schedule', 'shedule'],
    ['schedule', 'skhedule'],
    ['schedule', 'scheddule'],
    ['abroad', 'abrod'],
    ['put up with', 'put up wit'],
  ])('%j is almost right as %j', (target, typed) => {
    expect(verdict(target, typed)).toBe('almost');
  });

  it.each([
    ['delay', 'delai'],
    ['delay', 'delays'],
    ['schedule', 'shcedule'],
    ['schedule', 'shedul'],
    ["we'll", 'well'],
    ["don't", 'dont'],
    ["don't", 'do not'],
    ['two', '2'],
    ['skill', 'skil'],
    ['will', 'wil'],
    ['look forward to', 'look to'],
    ['hello', ''],
    ['hello', '😀'],
    ['hello', `hello${' '.repeat(496)}`],
  ])('%j is wrong as %j', (target, typed) => {
    expect(verdict(target, typed)).toBe('wrong');
  });

  it('accepts the other spellings that it is given, with the same allowance', () => {
    expect(verdict('maneuver', 'tactic')).toBe('wrong');
    expect(checkTyped('maneuver', 'Tactic', ['tactic']).verdict).toBe('correct');
    expect(checkTyped('maneuver', 'tactik', ['tactic']).verdict).toBe('almost');
  });
});

describe('a dictated sentence', () => {
  it.each([
    ['Where can I check in?', 'where can i check in'],
    ['Well, thanks a lot', 'Well thanks a lot.'],
    ['Yes, please.', 'yes,please'],
    ["I don't know.", 'I do not know'],
    ["I can't come.", 'I cannot come'],
    ["I won't, and let's not argue.", 'I will not and let us not argue'],
    ["It's been a while.", 'It has been a while'],
    ["I'm sure we'd agree.", 'I am sure we would agree'],
    ["The weather's so nice.", 'The weather is so nice'],
    ["Tomorrow's going to be hot.", 'Tomorrow is going to be hot'],
    ["My name's Elizabeth.", 'My name is Elizabeth'],
    ['A table for two, please.', 'a table for 2 please'],
    ['I am twenty-five years old.', 'I am 25 years old'],
    ['It is on the third floor.', 'It is on the 3rd floor'],
    ['We leave at seven thirty.', 'We leave at 7:30'],
    ['We leave at seven.', 'We leave at 7:00'],
    ["We leave at seven o'clock.", 'We leave at 7:00'],
    ["We leave at seven o'clock.", 'We leave at 7:00 o’clock'],
    ['I need three hundred dollars.', 'I need $300'],
    ['It hit a hundred and five.', 'It hit 105'],
    ['Is it one hundred percent cotton?', 'Is it 100% cotton?'],
    ['My favorite color is gray.', 'My favourite colour is grey'],
    ['We traveled to the theater.', 'We travelled to the theatre'],
    ['I practice every day.', 'I practise every day'],
    ['I apologize for the burned chili.', 'I apologise for the burnt chilli'],
    ['The maneuver needs anesthesia.', 'The manoeuvre needs anaesthesia'],
  ])('%j is correct as %j', (target, typed) => {
    expect(verdict(target, typed)).toBe('correct');
  });

  it('allows one wrong letter in each long word', () => {
    expect(verdict('The schedule is different.', 'The shedule is diferent')).toBe('almost');
  });

  it.each([
    ['The schedule is new.', 'The schedule is now'],
    ['The schedule is new.', 'The shcedule is new'],
    ['The schedule is new.', 'The schedule new'],
    ['The schedule is new.', 'The schedule is very new'],
    ['The schedule is new.', 'Is the schedule new'],
    ['A table for two, please.', 'A table for 3 please'],
    ["It's late.", 'Its late'],
    ["I need a doctor's note.", 'I need a doctor is note'],
    ['I will call.', 'I wil call'],
    ['It is mine.', 'constructor is 99999999999999999999'],
  ])('%j is wrong as %j', (target, typed) => {
    expect(verdict(target, typed)).toBe('wrong');
  });
});

describe('what can be handed in', () => {
  it.each(['', '   ', '😀', '?!'])('%j is empty', (text) => {
    expect(inputProblem(text)).toBe('empty');
  });

  it('holds 500 characters and no more', () => {
    expect([500, 501].map((length) => inputProblem('a'.repeat(length)))).toEqual([null, 'tooLong']);
  });
});

describe('production', () => {
  const entry = (pos: string, ...forms: string[]) => ({
    ...word('delay_v'),
    pos,
    forms,
    examples: ['My cat sleeps all day.'],
  });
  const cat = entry('noun', 'cat', 'cats');

  it.each([
    ['I like my cat', null],
    ['CATS are very clever.', null],
    ['The cat’s bowl is empty', null],
    ['I like cats', 'tooShort'],
    ['cat ! ! 😀 😀', 'tooShort'],
    ['This category is new', 'wordMissing'],
    ['my cat sleeps all day', 'copiedExample'],
    ['My cat sleeps all night.', null],
    ['', 'empty'],
    ['cat '.repeat(126), 'tooLong'],
  ])('%j gives %j', (text, problem) => {
    expect(productionProblem(cat, text)).toBe(problem);
  });

  it('finds irregular forms, split phrasal verbs and British spellings', () => {
    const wakeUp = entry('verb', 'wake up', 'woke up');
    expect(productionProblem(wakeUp, 'I woke my sister up')).toBeNull();
    expect(productionProblem(wakeUp, 'I woke my sister early')).toBe('wordMissing');
    expect(productionProblem(entry('noun', 'color', 'colors'), 'I like bright colours')).toBeNull();
  });
});
