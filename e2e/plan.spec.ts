import { playedClips } from './support/clipLog';
import { WORDS } from '../tests/support/course';
import { answerField, answerItem, button, leaveItem, onboard, play, readItem } from './support/player';
import { NOW, at, expect, test } from './support/test';

const STEPS = ['Learn', 'Practice', 'Exercise', 'Phrases', 'Review'];
const B1 = WORDS.filter(({ level }) => level === 'B1');

test('acceptance 1: onboarding with B1 and 10 words gives a plan of 10 B1 words and 5 pending steps', async ({
  page,
  phone,
}) => {
  await phone.open();
  await onboard(page, 'B1', 10);
  await expect(page.getByRole('heading', { name: 'At the airport' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: ', pending, ' })).toHaveCount(5);
  await expect(page.getByRole('listitem', { name: 'Learn, pending, 10 new words' })).toBeVisible();
  await phone.tap('Continue');
  const items = await play(page, { until: ({ step }) => step !== 'Learn' });
  expect(items.slice(0, -1).map(({ word }) => word?.id)).toEqual(B1.slice(0, 10).map(({ id }) => id));
});

test('acceptance 2: finishing Review starts the streak, and Home shows the plan done', async ({
  page,
  phone,
}) => {
  await phone.openWith({}, (app) => app.playPlan(NOW, { until: (_, step) => step === 'review' }));
  await phone.expectFigures({ 'Day streak': 0 });
  await phone.tap('Continue');
  expect(new Set((await play(page)).map(({ step }) => step))).toEqual(new Set(['Review']));
  await expect(phone.text('1-day streak')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text('Today’s plan is done')).toBeVisible();
  await expect(page.getByRole('listitem', { name: ', done, ' })).toHaveCount(5);
  await phone.expectFigures({ 'Day streak': 1, 'Best streak': 1 });
});

test('acceptance 3: a streak of 4 from yesterday becomes 5', async ({ page, phone }) => {
  await phone.openWith({}, async (app) => {
    await app.saveStreak({ current: 4, best: 4, lastCompletedDate: '2027-03-09' });
    await app.playPlan(NOW, { until: (_, step) => step === 'review' });
  });
  await phone.expectFigures({ 'Day streak': 4 });
  await phone.tap('Continue');
  await play(page);
  await expect(phone.text('5-day streak')).toBeVisible();
  await phone.tap('Done');
  await phone.expectFigures({ 'Day streak': 5, 'Best streak': 5 });
});

test('acceptance 4: three days after the last plan the streak shows 0 and the best stays', async ({
  phone,
}) => {
  await phone.openWith({}, (app) => app.saveStreak({ current: 4, best: 9, lastCompletedDate: '2027-03-07' }));
  await phone.expectFigures({ 'Day streak': 0, 'Best streak': 9 });
});

test('acceptance 7: "shedule" counts, and the right spelling is shown with the missing letter marked', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tab('Words');
  await phone.tap(/^schedule /, 'Practice this word');
  await play(page, { until: ({ instruction }) => instruction === 'Type the word' });
  await answerField(page).fill('shedule');
  await phone.tap('Check');
  await expect(page.getByTestId('feedback')).toContainText('Almost! That counts.');
  await expect(page.getByTestId('solution')).toHaveText('schedule');
  await expect(page.getByTestId('marked-difference')).toHaveText(['c']);
  expect(await phone.stored("SELECT answer, correct FROM attempts WHERE exerciseType = 'typing'")).toEqual([
    { answer: 'shedule', correct: 1 },
  ]);
});

test('two days in a row: clips play to their end, and day one comes back in Review, not yet known', async ({
  page,
  phone,
}) => {
  await phone.open();
  await onboard(page, 'B1', 5);
  await phone.tap('Continue');
  await expect.poll(() => playedClips(page)).toMatchObject([{ name: 'w_luggage_n', ended: true }]);
  await button(page, /^Play: /)
    .nth(1)
    .click();
  await expect
    .poll(async () => (await playedClips(page))[1])
    .toMatchObject({ name: 'e_luggage_n_1', ended: true });
  const dayOne = await play(page);
  expect([...new Set(dayOne.map(({ step }) => step))]).toEqual(STEPS);
  await phone.expectFigures({ 'Words learned': 5, Accuracy: '100%' });
  await phone.tap('Done');

  await phone.returnAt('2027-03-11 07:30');
  await phone.expectFigures({ 'Due words': 5, 'Day streak': 1 });
  await phone.tap('Continue');
  const dayTwo = await play(page);
  const idsIn = (items: typeof dayOne, name: string) =>
    items
      .filter(({ step }) => step === name)
      .map(({ word }) => word?.id)
      .sort();
  expect(idsIn(dayTwo, 'Review')).toEqual(idsIn(dayOne, 'Learn'));
  await expect(phone.text('2-day streak')).toBeVisible();
  await expect(phone.text(`Today’s plan is done. Tomorrow: ${B1[10]?.lessonTitle}.`)).toBeVisible();
  expect(
    await phone.stored("SELECT status, count(*) AS words FROM cards WHERE itemType = 'word' GROUP BY status"),
  ).toEqual([{ status: 'learning', words: 10 }]);
});

test('a reload in the middle of any step returns to the same item, with every answer kept', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tap('Continue');
  let answered = 0;
  for (const step of STEPS) {
    const items = await play(page, {
      until: (shown) => shown.step === step && shown.counter.startsWith('2 /'),
    });
    answered += items.length - 1;
    await page.reload();
    await phone.tap('Continue');
    expect(await readItem(page)).toEqual(items.at(-1));
  }
  expect(await phone.stored('SELECT count(*) AS answers FROM attempts')).toEqual([{ answers: answered }]);
});

test('a miss teaches the confused word, comes back twice at most, and is marked tricky', async ({
  page,
  phone,
}) => {
  await phone.openWith({}, (app) => app.playPlan(NOW, { until: (_, step) => step === 'practice' }));
  await phone.tap('Continue');
  const missed = (await play(page, { until: ({ instruction }) => instruction === 'What does it mean?' })).at(
    -1,
  )!;
  await answerItem(page, missed, { wrongly: true });
  const picked = WORDS.find(
    ({ meaning }) => meaning === missed.options.find((option) => option !== missed.word?.meaning),
  );
  await expect(page.getByTestId('feedback')).toContainText('You’ll see this one again.');
  await expect(page.getByTestId('feedback')).toContainText(`${picked?.lemma}: ${picked?.meaning}`);
  await leaveItem(page, missed);

  const isSame = (shown: typeof missed) =>
    shown.word === missed.word && shown.instruction === missed.instruction;
  const rest = await play(page, { manner: (shown) => ({ wrongly: isSame(shown) }) });
  expect(rest.filter(isSame)).toHaveLength(2);
  await expect(button(page, /tricky/)).toHaveText([new RegExp(`^${missed.word?.lemma}`)]);
  await phone.expectFigures({ Accuracy: '96%' });
});

test('a swipe answers a card, a short one does not, and a double tap answers once', async ({
  page,
  phone,
}) => {
  const drag = async (by: number) => {
    await page.mouse.move(195, 120);
    await page.mouse.down();
    await page.mouse.move(195 + by, 124, { steps: 8 });
    await page.mouse.up();
  };
  await phone.openWith();
  await phone.tap('Continue');
  await expect(page.getByTestId('counter')).toHaveText('1 / 5');
  await drag(50);
  await drag(150);
  await expect(page.getByTestId('counter')).toHaveText('2 / 5');
  await drag(-150);
  await expect(page.getByTestId('counter')).toHaveText('3 / 6');
  await button(page, 'Got it').dblclick({ delay: 40 });
  await expect(page.getByTestId('counter')).toHaveText('4 / 6');
  expect((await phone.stored('SELECT answer FROM attempts')).map(({ answer }) => answer)).toEqual([
    'good',
    'again',
    'good',
  ]);
});

test('a finished level turns Learn into review and offers the next level from tomorrow', async ({
  page,
  phone,
}) => {
  await phone.openWith({ level: 'A1', dailyCount: 15 }, async (app) => {
    for (let day = 1; day <= 27; day += 1) await app.playPlan(at(`2027-02-${String(day).padStart(2, '0')}`));
  });
  await expect(phone.text('Level complete — consider the next level.')).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Extra review, pending, 15 words' })).toBeVisible();
  await phone.tap('Move up to A2');
  await expect(phone.text('A2 starts tomorrow.')).toBeVisible();
  await expect(phone.text('Level A1')).toBeVisible();
  await phone.returnAt('2027-03-11');
  await expect(page.getByRole('listitem', { name: 'Learn, pending, 15 new words' })).toBeVisible();
  await expect(phone.text('Level A2')).toBeVisible();
});
