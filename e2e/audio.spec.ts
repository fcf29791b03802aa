import type { Route } from '@playwright/test';

import { playedClips } from './support/clipLog';
import { answerItem, button, readItem } from './support/player';
import { expect, test } from './support/test';

const FAULTS: Record<string, (route: Route) => unknown> = {
  'is missing': (route) => route.fulfill({ status: 404 }),
  'is corrupt': (route) => route.fulfill({ contentType: 'audio/mpeg', body: 'not a sound' }),
  'never starts': () => undefined,
};

for (const [fault, handle] of Object.entries(FAULTS)) {
  test(`when a clip ${fault}, dictation becomes reveal-and-type, which is no grade`, async ({
    page,
    phone,
  }) => {
    await phone.openWith();
    await page.route('**/*.mp3', handle);
    await phone.tap('Exercises', /^Dictation/);
    await expect(phone.text('Audio unavailable')).toBeVisible();
    await expect(phone.text('Read it, then type it')).toBeVisible();
    await answerItem(page, await readItem(page));
    await expect(page.getByTestId('feedback')).toContainText('Correct!');
    expect(await phone.stored('SELECT scored, status FROM attempts JOIN cards USING (itemId)')).toEqual([
      { scored: 0, status: 'new' },
    ]);
  });
}

test('"Can’t listen now" quiets this session only, and a tap on a speaker still plays', async ({
  page,
  phone,
}) => {
  await phone.openWith();
  await phone.tap('Exercises', /^Listening quiz/);
  await expect.poll(() => playedClips(page)).toHaveLength(1);
  await phone.tap('Can’t listen now');
  await expect(phone.text('Audio unavailable')).toBeVisible();
  await answerItem(page, await readItem(page));
  await phone.tap('Next');
  await expect(phone.text('What does it mean?')).toBeVisible();
  await phone.tap(/^Play: /);
  await expect.poll(() => playedClips(page)).toMatchObject([{}, { ended: true }]);
  await phone.tap('Close', /^Dictation/);
  await expect(phone.text('Type what you hear')).toBeVisible();
});

test('dictation replays slowly at natural pitch', async ({ page, phone }) => {
  await phone.openWith();
  await phone.tap('Exercises', /^Dictation/, 'Play slowly');
  await expect
    .poll(async () => (await playedClips(page)).at(-1))
    .toMatchObject({ rate: 0.7, keepsPitch: true, ended: true });
});

test('a clip stops on moving on, on leaving the app and on losing the audio focus', async ({
  page,
  phone,
}) => {
  const endings = [
    () => phone.tap('Got it'),
    () => phone.setVisible(false).then(() => phone.setVisible(true)),
    () => page.evaluate(() => window.playedClips.at(-1)?.element.pause()),
    () => phone.tap('Close'),
  ];
  await phone.openWith();
  await phone.tap('Continue');
  for (const end of endings) {
    await button(page, /^Play: /)
      .nth(1)
      .click();
    await page.waitForFunction(() => {
      const clip = window.playedClips.at(-1);
      // Looping keeps the clip from ending by itself on a slow machine.
      if (clip?.source.includes('/e_') && clip.element.src) clip.element.loop = true;
      return clip?.element.loop && clip.element.currentTime > 0.6;
    });
    const index = (await playedClips(page)).length - 1;
    await end();
    // Without its source, a player can't resume by itself.
    await page.waitForFunction((at) => window.playedClips[at]?.element.src === '', index);
    await expect(phone.text('Audio unavailable')).toHaveCount(0);
  }
});
