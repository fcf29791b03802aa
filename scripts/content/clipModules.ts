import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AUDIO_DIRECTORY } from './clips';
import { GENERATED_DIRECTORY } from './source';

/** One lazily loaded module for each folder of clips, so that playing a clip never loads the list of all 9,000. */
export function writeClipModules(): void {
  const directory = path.join(GENERATED_DIRECTORY, 'clips');
  const folders = readdirSync(AUDIO_DIRECTORY).filter((name) => /^\d+$/.test(name));
  mkdirSync(directory, { recursive: true });
  for (const folder of folders) {
    writeFileSync(
      path.join(directory, `${folder}.ts`),
      `export default require.context('../../audio/${folder}');\n`,
    );
  }
  const loaders = folders.map((folder) => `  '${folder}': () => import('./${folder}'),\n`).join('');
  const type = 'Record<string, () => Promise<{ default: (file: string) => unknown }>>';
  writeFileSync(path.join(directory, 'index.ts'), `export const clipFolders: ${type} = {\n${loaders}};\n`);
}
