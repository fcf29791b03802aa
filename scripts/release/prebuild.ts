import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../commands/expo';
import { ROOT } from '../commands/run';

// Inside the project, so that the copy finds the project's node_modules.
const SCRATCH = path.join(ROOT, '.cache/release/native');
const INPUTS = ['package.json', 'app.json', 'plugins', 'assets/images'];

/** Generates android/ and ios/ in a copy, because prebuild also rewrites package.json. Returns the copy. */
export async function prebuild(): Promise<string> {
  rmSync(SCRATCH, { recursive: true, force: true });
  for (const input of INPUTS) cpSync(path.join(ROOT, input), path.join(SCRATCH, input), { recursive: true });
  await runExpo(['prebuild', '--no-install'], { cwd: SCRATCH });
  return SCRATCH;
}
