import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { ROOT } from '../commands/run';
import { LOCAL_STORE_TEXT, exportProblems, type Expected, type PhoneExport } from './bundle';

const bytecode = (text: string) => Buffer.concat([Buffer.from('c61fbc03c103191f', 'hex'), Buffer.from(text)]);

const EXPECTED: Expected = { clips: new Map([['w_cat', 'abc']]), bytecode: true };
const GOOD: PhoneExport = {
  bundle: bytecode('premium_monthly ExpoIap'),
  bytes: 90e6,
  assetHashes: new Set(['abc']),
};

describe('the check of a phone export', () => {
  it('passes a complete one', () => {
    expect(exportProblems(GOOD, EXPECTED)).toEqual([]);
  });

  it.each<[string, Partial<PhoneExport>]>([
    ['must be under 140 MB', { bytes: 140e6 }],
    ['is not Hermes bytecode', { bundle: Buffer.from('premium_monthly ExpoIap') }],
    ['lacks 1 of 1 clips, such as w_cat', { assetHashes: new Set(['other']) }],
    ['lacks the real store ("ExpoIap")', { bundle: bytecode('premium_monthly') }],
    ['lacks the real store ("premium_monthly")', { bundle: bytecode('ExpoIap') }],
    ['contains the test store', { bundle: bytecode('premium_monthly ExpoIap testStoreMode') }],
  ])('reports "%s"', (problem, change) => {
    expect(exportProblems({ ...GOOD, ...change }, EXPECTED)).toEqual([expect.stringContaining(problem)]);
  });

  it('looks for a text that the test store really holds', () => {
    const source = readFileSync(path.join(ROOT, 'src/services/billing/localStore.ts'), 'utf8');
    expect(source).toContain(`'${LOCAL_STORE_TEXT}'`);
  });
});
