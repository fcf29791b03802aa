// The entry of every npm script. Plain JavaScript, because on a fresh clone nothing can run TypeScript yet.
const path = require('node:path');

const { installIfNeeded } = require('./install');

installIfNeeded(path.resolve(__dirname, '../..'));
require('tsx/cjs');
require('./main.ts');
