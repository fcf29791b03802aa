import path from 'node:path';

import { exportWeb, runExpo } from './expo';
import { installIfNeeded } from './install';
import { installChromiumIfNeeded } from './installChromium';
import { ROOT, runScript, runTool } from './run';
import { test } from './test';

type Command = (args: readonly string[]) => Promise<void>;

function buildContent(): Promise<void> {
  return runScript('scripts/content/build.ts');
}

function withContent(command: Command): Command {
  return (args) => buildContent().then(() => command(args));
}

function speak(args: readonly string[]): Promise<void> {
  // The package already holds the CPU runtime; its install script would add a large GPU one.
  installIfNeeded(path.join(ROOT, 'scripts/speech'), { ONNXRUNTIME_NODE_INSTALL: 'skip' });
  return runScript('scripts/speech/speak.ts', args);
}

async function bench(args: readonly string[]): Promise<void> {
  await installChromiumIfNeeded();
  await exportWeb('.cache/bench/web');
  await runScript('scripts/benchmark/bench.ts', args);
}

const COMMANDS: Record<string, Command> = {
  start: withContent((args) => runExpo(['start', ...args])),
  test: withContent(test),
  build: withContent((args) => exportWeb('dist', args)),
  content: buildContent,
  speech: speak,
  simulate: withContent((args) => runScript('scripts/simulation/simulate.ts', args)),
  bench: withContent(bench),
  format: (args) => runTool('prettier', ['--write', '--list-different', ...(args.length > 0 ? args : ['.'])]),
  android: withContent((args) => runExpo(['run:android', ...args])),
  ios: withContent((args) => runExpo(['run:ios', ...args])),
};

async function main([name = '', ...args]: readonly string[]): Promise<void> {
  const command = COMMANDS[name];
  if (!command) throw new Error(`The commands are: ${Object.keys(COMMANDS).join(', ')}.`);
  await command(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(`\n${error.message}`);
  process.exitCode = 1;
});
