import { playedClips } from './support/clipLog';
import { WORDS } from '../tests/support/course';
import { answerItem, button, play, readItem } from './support/player';
import { NOW, at, expect, test } from './support/test';

test('Weak Spot drills what was missed', async ({ page, phone }) => {
  await phone.openWith({ premium: true }, (app) =>
    app.playPlan(NOW, { knows: ({ itemId, retry }) => itemId !== 'luggage_n' || Boolean(retry) }),
  );
  await phone.tap('Exercises', /^Weak Spot/);
  expect((await play(page)).map(({ word }) => word?.id)).toEqual(['luggage_n']);
});

test('Speed Test moves on by itself and ends after 60 seconds', async ({ page, phone }) => {
  await phone.openWith({ premium: true });
  await phone.tap('Exercises', /^Speed Test/);
  for (const wrongly of [false, true, false]) {
    const shown = await readItem(page);
    await answerItem(page, shown, { wrongly });
    await expect(
      phone.text(`${wrongly ? 'Not quite.' : 'Correct!'} ${shown.word?.lemma}: ${shown.word?.meaning}`),
    ).toBeVisible();
  }
  await page.clock.fastForward(60_000);
  await expect(phone.text('Time’s up!')).toBeVisible();
  await phone.expectFigures({ Answered: 3, Right: 2 });
});

test('Matching has six pairs, and a wrong pair can be tried again', async ({ page, phone }) => {
  await phone.openWith({ premium: true });
  await phone.tap('Exercises', /^Matching/);
  await expect(page.getByTestId('option')).toHaveCount(12);
  const meanings = await page.getByTestId('meaning-column').getByRole('button').allInnerTexts();
  const words = meanings.map((text) => WORDS.find(({ meaning }) => meaning === text)!);
  await phone.tap(words[0]!.lemma, words[1]!.meaning);
  await expect(phone.text(/^Not quite/)).toBeVisible();
  for (const { lemma, meaning } of words) {
    await phone.tap(meaning, lemma);
    await phone.text(`Correct! ${lemma}: ${meaning}`).or(button(page, 'Done')).waitFor();
  }
  await phone.expectFigures({ Answered: 6, Right: 5 });
});

test('Sentence Search marks its matches, and takes any text as text', async ({ page, phone }) => {
  const search = page.getByRole('textbox', { name: 'Search sentences' });
  const firstMarks = page.getByTestId('phrase-row').first().getByTestId('marked-word');
  await phone.openWith({ premium: true });
  await phone.tab('Phrasebook');
  await phone.tap(/^Sentence Search/);
  for (const [typed, marks] of [
    ['don’t', [/^don't$/i]],
    ['check-in', [/^check/i, /^in/i]],
    ['what?', [/^what/i]],
    ['AND', [/^and/i]],
    ['CAFE', [/^caf/]],
  ] as const) {
    await search.fill(typed);
    await expect(firstMarks).toHaveText([...marks]);
  }
  for (const typed of ['"', '*', 'zzzz', 'NEAR(']) {
    await search.fill('');
    await expect(phone.text('Find a sentence')).toBeVisible();
    await search.fill(typed);
    await expect(typed === 'NEAR(' ? firstMarks : phone.text('No sentences found')).toBeVisible();
  }
});

test('Sentence Review brings back the phrases of an earlier plan, then is empty', async ({ page, phone }) => {
  await phone.openWith({ premium: true }, (app) => app.playPlan(at('2027-03-09')));
  await phone.tab('Phrasebook');
  await phone.tap(/^Sentence Review/);
  expect(await play(page)).toHaveLength(3);
  await phone.tap('Done', /^Sentence Review/);
  await expect(phone.text(/^Nothing due — next review at 09:0\d on Tuesday, March 16\.$/)).toBeVisible();
});

test('Listening Lab plays at three speeds, hides its text and marks the words that differ', async ({
  page,
  phone,
}) => {
  await phone.openWith({ premium: true });
  await phone.tab('Phrasebook');
  await phone.tap(/^Listening Lab/);
  const shown = await readItem(page);
  const { text } = shown.phrase!;
  for (const rate of [0.75, 1, 1.25]) {
    await page.getByRole('radio', { name: `${rate}×`, exact: true }).click();
    await expect.poll(async () => (await playedClips(page)).at(-1)).toMatchObject({ rate, keepsPitch: true });
  }
  await expect(phone.text(text)).toHaveCount(0);
  await page.getByRole('switch', { name: 'Hide text' }).click();
  await expect(phone.text(text)).toBeVisible();

  await answerItem(page, shown, { typing: text.replace(/[\p{L}']+/u, 'zzz') });
  await expect(page.getByTestId('marked-difference')).toHaveText([/[\p{L}']+/u.exec(text)![0]]);
});
