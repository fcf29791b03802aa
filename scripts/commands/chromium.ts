import { statSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE = process.platform === 'win32' ? 'chromium.exe' : 'chromium';

/** The browser to drive: CHROMIUM_PATH, else `chromium` on PATH. Undefined leaves Playwright to use its own. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter(Boolean)
    .map((directory) => path.join(directory, EXECUTABLE))
    .find((file) => statSync(file, { throwIfNoEntry: false })?.isFile());
}
