import { exportWeb } from './expo';
import { installChromiumIfNeeded } from './installChromium';
import { runScript, runTool } from './run';

type Stage = (args: readonly string[]) => Promise<void>;

/** In the order that they run: the quick ones first. */
const STAGES: Record<string, Stage> = {
  lint: (args) => runTool('eslint', ['--max-warnings', '0', ...args]),
  types: (args) => runTool('tsc', ['--noEmit', ...args]),
  format: (args) => runTool('prettier', ['--check', ...(args.length > 0 ? args : ['.'])]),
  unit: (args) => runTool('vitest', ['run', ...args]),
  native: () => runScript('scripts/release/checkNative.ts'),
  bundles: () => runScript('scripts/release/checkBundles.ts'),
  web: (args) => exportWeb('.cache/e2e/web', args),
  e2e: async (args) => {
    await installChromiumIfNeeded();
    await runTool('playwright', ['test', ...args]);
  },
};

/** Runs the stages named first, or all of them. Whatever follows the names goes to the last of those stages. */
export async function test(args: readonly string[]): Promise<void> {
  const firstOther = args.findIndex((arg) => !Object.hasOwn(STAGES, arg));
  if (firstOther === 0) {
    throw new Error(`"${args[0]}" is not a stage. The stages are: ${Object.keys(STAGES).join(', ')}.`);
  }
  const names = firstOther < 0 ? args : args.slice(0, firstOther);

  for (const [name, stage] of Object.entries(STAGES)) {
    if (names.length > 0 && !names.includes(name)) continue;
    console.log(`\n== ${name}`);
    const startedAt = Date.now();
    await stage(name === names.at(-1) ? args.slice(names.length) : []);
    console.log(`== ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
}
