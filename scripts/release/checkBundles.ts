import { existsSync } from 'node:fs';
import path from 'node:path';

import { exportApp } from '../commands/expo';
import { ROOT } from '../commands/run';
import { AUDIO_DIRECTORY, clipPath, listClips } from '../content/clips';
import { readSource } from '../content/source';
import { exportProblems, md5, megabytes, readExport, type Expected, type Platform } from './bundle';
import { conclude } from './verdict';

const PLATFORMS: readonly Platform[] = ['android', 'ios'];
const DIRECTORY = path.join(ROOT, '.cache/release/export');
// The Hermes compiler ships for Linux on x64 only.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

function courseClips(): Expected['clips'] {
  return new Map(
    listClips(readSource()).map(({ name }) => {
      const file = path.join(AUDIO_DIRECTORY, clipPath(name));
      return [name, existsSync(file) ? md5(file) : null];
    }),
  );
}

async function check(): Promise<string[]> {
  const expected: Expected = { clips: courseClips(), bytecode: CAN_COMPILE };
  if (!CAN_COMPILE) console.log('There is no Hermes compiler for this machine, so bytecode is not checked.');
  await exportApp(DIRECTORY, [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
  ]);
  return PLATFORMS.flatMap((platform) => {
    const exported = readExport(DIRECTORY, platform);
    console.log(
      `${platform}: ${megabytes(exported.bytes)}, of which code is ${megabytes(exported.bundle.length)}`,
    );
    return exportProblems(exported, expected).map((problem) => `The ${platform} export ${problem}`);
  });
}

conclude(check(), 'Both phone exports hold every clip and the real store, and not the test store.');
