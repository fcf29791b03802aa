import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT = path.resolve(__dirname, '../..');

export interface RunOptions {
  cwd?: string;
  env?: Record<string, string>;
  /** Lines of standard output to leave out. */
  hide?: RegExp;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs a program without a shell, and throws if it fails. */
export async function run(program: string, args: readonly string[], options: RunOptions = {}): Promise<void> {
  const { cwd = ROOT, env, hide } = options;
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['inherit', hide ? 'pipe' : 'inherit', 'inherit'],
  });
  if (hide && child.stdout) {
    createInterface(child.stdout).on('line', (line) => hide.test(line) || console.log(line));
  }
  // Passed on, or a stopped `npm start` would leave its server holding the port.
  const stop = (signal: NodeJS.Signals): void => {
    child.once('exit', (code) => process.exit(code || 130)).kill(signal);
  };
  for (const signal of STOP_SIGNALS) process.on(signal, stop);
  try {
    const [code, signal] = (await once(child, 'close')) as [number | null, string | null];
    if (code !== 0) throw new Error(`${[program, ...args].join(' ')} ended with ${signal ?? `code ${code}`}`);
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, stop);
  }
}

const PACKAGE_OF: Record<string, string> = { tsc: 'typescript', playwright: '@playwright/test' };

/** Runs a package's command through Node, since the files in node_modules/.bin need a shell on Windows. */
export function runTool(name: string, args: readonly string[], options?: RunOptions): Promise<void> {
  const directory = path.join(ROOT, 'node_modules', PACKAGE_OF[name] ?? name);
  const { bin } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  const entry = typeof bin === 'string' ? bin : bin[name];
  if (!entry) throw new Error(`${directory} has no command named ${name}`);
  return run(process.execPath, [path.join(directory, entry), ...args], options);
}

export function runScript(file: string, args: readonly string[] = []): Promise<void> {
  return runTool('tsx', [file, ...args]);
}
