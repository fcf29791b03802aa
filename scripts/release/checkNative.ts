import { androidProblems } from './android';
import { iosProblems } from './ios';
import { prebuild } from './prebuild';
import { conclude } from './verdict';

async function check(): Promise<string[]> {
  const project = await prebuild();
  return [
    ...(await androidProblems(project)).map((problem) => `Android: ${problem}`),
    ...iosProblems(project).map((problem) => `iOS: ${problem}`),
  ];
}

conclude(check(), 'The Android manifest, Info.plist and entitlements hold only what we use.');
