import { cpSync } from 'node:fs';
import path from 'node:path';

import { compileScriptsEagerly } from './eagerScripts';
import { ROOT, runTool, type RunOptions } from './run';

const SETTINGS = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  // Expo would otherwise rewrite tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // With nobody at a terminal, the dev server has no use for its desktop debugger, which it would download.
  EXPO_UNSTABLE_HEADLESS: process.env.EXPO_UNSTABLE_HEADLESS ?? (process.stdout.isTTY ? '0' : '1'),
};

// A phone export lists every asset, and 9,000 of ours are clips.
const CLIP_LISTING = /\.mp3\b.*\(\d.*B\)/;

export function runExpo(args: readonly string[], options: RunOptions = {}): Promise<void> {
  return runTool('expo', args, { ...options, env: { ...SETTINGS, ...options.env } });
}

export function exportApp(directory: string, args: readonly string[]): Promise<void> {
  return runExpo(['export', '--output-dir', directory, ...args], { hide: CLIP_LISTING });
}

export async function exportWeb(directory: string, args: readonly string[] = []): Promise<void> {
  await exportApp(directory, ['--platform', 'web', ...args]);
  cpSync(path.join(ROOT, 'assets/audio'), path.resolve(ROOT, directory, 'assets/assets/audio'), {
    recursive: true,
  });
  // A source map fits only the script as Metro wrote it.
  if (!args.includes('--source-maps')) compileScriptsEagerly(directory);
}
