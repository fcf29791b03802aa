import fc from 'fast-check';
import { expect, it } from 'vitest';

import { splitBundle } from './eagerScripts';

it('cuts a bundle only between modules, and loses nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { minLength: 10 }), fc.integer({ min: 1, max: 5 }), (sizes, count) => {
      const modules = sizes.map((size) => `__d(function(){${'x = "__d(";\n'.repeat(size)}});\n`);
      const bundle = `runtime();\n${modules.join('')}__r(0);`;
      const parts = splitBundle(bundle, count);
      expect(parts.join('')).toBe(bundle);
      expect(parts.length).toBeLessThanOrEqual(count);
      for (const part of parts.slice(1)) expect(part).toMatch(/^__d\(function/);
    }),
    { seed: 2027, numRuns: 50 },
  );
});

it('gives each part an equal share', () => {
  expect(splitBundle('__d(1);\n'.repeat(6), 3)).toEqual(Array(3).fill('__d(1);\n__d(1);\n'));
});
