import { playedClips } from './support/clipLog';
import { PHRASES, WORDS } from '../tests/support/course';
import { answerItem, button, play, readItem } from './support/player';
import { NOW, at, expect, test } from './support/test';

const YESTERDAY = at('2027-03-09 08:15');

test('Words lists the level with statuses, and finds a word by an inflected form', async ({
  page,
  phone,
}) => {
  const rows = page.getByTestId('word-row');
  const search = page.getByRole('textbox', { name: 'Search words' });
  await phone.openWith({}, (app) => app.playPlan(YESTERDAY));
  await phone.tab('Words');
  await expect(rows.first()).toContainText(/^luggage.*Learning$/);
  await page.getByRole('radio', { name: 'Learning' }).click();
  await expect(rows).toHaveCount(5);
  await page.getByRole('radio', { name: 'All' }).click();
  await search.fill(' DELAYED ');
  await expect(rows.first()).toContainText(/^delay/);
  for (const text of ['%', '_', '"', "' OR 1=1 --"]) {
    await search.fill(text);
    await expect(phone.text('No words here')).toBeVisible();
    await phone.tap('Show all words');
    await expect(rows.first()).toContainText('luggage');
  }
});

test('a new search goes back to the top of the list, and leaves no row of the last one', async ({
  page,
  phone,
}) => {
  const rows = page.getByTestId('word-row');
  await phone.openWith();
  await phone.tab('Words');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(rows.first()).not.toBeInViewport({ timeout: 200 });
  }).toPass();
  await page.getByRole('textbox', { name: 'Search words' }).fill('con');
  await expect(rows.first()).toHaveText(/^con/);
  await expect(rows.first()).toBeInViewport();
  await expect.poll(() => rows.count()).toBeGreaterThan(10);
  await expect(rows.filter({ hasNotText: /con/i })).toHaveCount(0);
});

test('"Practice this word" meets it in every way, and the list shows the change', async ({ page, phone }) => {
  await phone.openWith();
  await phone.tab('Words');
  await phone.tap(/^luggage .*New$/);
  await expect(phone.text(WORDS.find(({ id }) => id === 'luggage_n')!.examples[1]!)).toBeVisible();
  await phone.tap('Practice this word');
  expect(new Set((await play(page)).map(({ instruction }) => instruction)).size).toBe(8);
  await phone.tap('Done', 'Back');
  await expect(button(page, /^luggage .*Learning$/)).toBeVisible();
});

for (const [name, length] of [
  ['Typing', 10],
  ['Dictation', 10],
  ['Listening quiz', 10],
  ['Production', 5],
] as const) {
  test(`${name} runs to its summary on a fresh install`, async ({ page, phone }) => {
    await phone.openWith();
    await phone.tap('Exercises', new RegExp(`^${name}`));
    await play(page);
    await phone.expectFigures({ Answered: length, Accuracy: '100%' });
  });
}

test('Recall says that there are no cards yet', async ({ phone }) => {
  await phone.openWith();
  await phone.tap('Recall');
  await expect(phone.text('No cards yet')).toBeVisible();
});

test('acceptance 11: with nothing due, Recall gives the next due time', async ({ phone }) => {
  await phone.openWith({}, (app) => app.playPlan(at('2027-03-10 08:15')));
  await phone.tap('Recall');
  await expect(phone.text('Nothing due — next review at 08:15 tomorrow.')).toBeVisible();
});

test('Recall takes four grades, and the plan does not ask those words again', async ({ page, phone }) => {
  await phone.openWith({}, (app) => app.playPlan(YESTERDAY));
  await phone.tap('Recall');
  for (const grade of ['Hard', 'Good', 'Easy', 'Again']) await phone.tap('Show meaning', grade);
  await expect(page.getByTestId('counter')).toHaveText('5 / 6');
  await phone.tap('Close');
  await phone.expectFigures({ 'Due words': 1 });
  await phone.tap('Continue');
  expect((await play(page)).filter(({ step }) => step === 'Review')).toHaveLength(1);
  const eases = await phone.stored("SELECT DISTINCT ease FROM cards WHERE itemType = 'word' ORDER BY ease");
  expect(eases.map(({ ease }) => ease)).toEqual([1.96, 2.36, 2.5, 2.6]);
});

test('the Phrasebook has 30 categories, whose quiz and dictation use the free sentences only', async ({
  page,
  phone,
}) => {
  const free = PHRASES.filter(({ categoryId, premium }) => categoryId === 'emergencies' && !premium);
  await phone.openWith();
  await phone.tab('Phrasebook');
  await page.getByTestId('category').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByTestId('category')).toHaveCount(30, { timeout: 300 });
  }).toPass();
  await phone.tap('Help and safety');
  for (const drill of ['Quiz', 'Phrase dictation']) {
    await phone.tap(drill);
    expect(new Set((await play(page)).map(({ phrase }) => phrase))).toEqual(new Set(free));
    await phone.expectFigures({ Accuracy: '100%' });
    await phone.tap('Done');
  }
  expect((await playedClips(page)).every(({ name }) => free.some(({ id }) => name === `p_${id}`))).toBe(true);
});

test('without sound, a phrase quiz lets the learner read the sentence first', async ({ page, phone }) => {
  await phone.openWith();
  await phone.tab('Phrasebook');
  await phone.tap('Meeting people', 'Quiz', 'Turn sound off');
  await expect(phone.text('Read the sentence')).toBeVisible();
  await answerItem(page, await readItem(page));
  await expect(page.getByTestId('feedback')).toContainText('Correct!');
});

test('Stats show zeros on a fresh install', async ({ phone }) => {
  await phone.openWith();
  await phone.tab('Stats');
  await phone.expectFigures({ 'Words seen': 0, Learning: 0, Known: 0, Flashcards: 0, Typing: 0 });
  await expect(phone.text('0 of 0 right on the first try')).toBeVisible();
  await expect(phone.text('Your study time will show here.')).toBeVisible();
});

test('Stats and Home agree with a scripted week', async ({ page, phone }) => {
  // Each of the six plans has 28 items of 15 seconds, and 23 of them are scored.
  await phone.openWith({}, async (app) => {
    for (const day of ['04', '05', '06', '08', '09', '10'])
      await app.playPlan(at(`2027-03-${day}`), { activeMs: 15_000 });
  });
  await expect(page.getByRole('img', { name: 'Sunday: 0 minutes' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Monday: 7 minutes' })).toBeVisible();
  await expect(phone.text('42 min')).toBeVisible();
  await phone.tab('Stats');
  await phone.expectFigures({
    'Words seen': 30,
    Learning: 30,
    Known: 0,
    'Day streak': 3,
    Flashcards: 60,
    'Fill the gap': 30,
    'Phrase quiz': 18,
  });
  await expect(phone.text('138 of 138 right on the first try')).toBeVisible();
  await expect(phone.text('Plan finished on 6 of the last 35 days')).toBeVisible();
  await expect(page.getByRole('img', { name: /March 7: 0 minutes, March 8: 7 minutes/ })).toBeVisible();
});

test('a new level and daily count apply from tomorrow, and survive a reload', async ({ page, phone }) => {
  await phone.openWith({}, (app) => app.playPlan(NOW, { limit: 2 }));
  await phone.tab('Settings');
  await expect(phone.text('A change applies from tomorrow.')).toHaveCount(2);
  await expect(phone.text('Reminders need the phone app.')).toBeVisible();
  for (const name of ['C1', '15']) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(page.getByRole('radio', { name, exact: true })).toBeChecked();
  }
  await page.reload();
  await expect(page.getByRole('listitem', { name: 'Learn, in progress, 2 of 5' })).toBeVisible();
  await expect(phone.text('Level B1')).toBeVisible();
  await phone.returnAt('2027-03-11');
  await expect(page.getByRole('listitem', { name: 'Learn, pending, 15 new words' })).toBeVisible();
  await expect(phone.text('Level C1')).toBeVisible();
});
