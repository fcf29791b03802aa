import { answerField, answerItem, leaveItem, readItem } from './support/player';
import { expect, test } from './support/test';

test.beforeEach(async ({ phone }) => {
  await phone.openWith();
  await phone.tap('Exercises');
});

test('capitals, spaces, full-width letters, accents, a full stop and emoji are not mistakes', async ({
  page,
  phone,
}) => {
  const habits = [
    (word: string) => `  ${word.toUpperCase()} `,
    (word: string) => `${word}.`,
    (word: string) => word.replace(/[a-z]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
    (word: string) => word.replace(/[aeiou]/, '$&\u0301'),
    (word: string) => `“${word}” 😀`,
  ];
  await phone.tap(/^Typing/);
  for (const habit of habits) {
    const shown = await readItem(page);
    await answerItem(page, shown, { typing: habit(shown.word!.lemma) });
    await expect(page.getByTestId('feedback')).toContainText('Correct!');
    await leaveItem(page, shown);
  }
});

test('an empty or over-long answer gets a message, keeps its text and counts for nothing', async ({
  page,
  phone,
}) => {
  await phone.tap(/^Typing/);
  await expect(answerField(page)).toHaveAttribute('autocorrect', 'off');
  for (const [typed, message] of [
    ['   ', 'Type your answer first.'],
    ['😀', 'Type your answer first.'],
    ['a'.repeat(501), 'That is too long. Use 500 characters or fewer.'],
  ] as const) {
    await answerField(page).fill(typed);
    await page.keyboard.press('Enter');
    await expect(phone.text(message)).toBeVisible();
    await expect(answerField(page)).toHaveValue(typed);
  }
  await phone.tap('I don’t know');
  await expect(page.getByTestId('feedback')).toContainText('You’ll see this one again.');
  expect(await phone.stored('SELECT answer, correct FROM attempts')).toEqual([{ answer: '', correct: 0 }]);
});

test('Production says what is missing, and stores the sentence as plain text', async ({ page, phone }) => {
  await phone.tap(/^Production/);
  const { word } = await readItem(page);
  const sentence = `My <b>${word!.lemma}</b> is '); DROP TABLE attempts; --`;
  for (const [typed, message] of [
    [`My ${word!.lemma}.`, /4 words or more/],
    ['This one has nothing in it.', /use the word/],
    [word!.examples[0]!, /That is our example/],
    [sentence, /Good, you used the word/],
  ] as const) {
    await answerField(page).fill(typed);
    await answerField(page).press('Enter');
    await expect(phone.text(message)).toBeVisible();
  }
  expect(await phone.stored('SELECT answer, correct FROM attempts')).toEqual([
    { answer: sentence, correct: 1 },
  ]);
});
