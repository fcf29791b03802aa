const path = require('node:path');
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]scripts[\\/]speech[\\/]/,
  /[\\/]\.cache[\\/](?:bench|e2e|release)/,
].flat();

// A module runs when it is first used, so Home does not wait for code that it never calls.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The browser build of expo-sqlite lacks FTS5, so its worker gets a build of SQLite that has it.
const SQLITE_WITH_FTS5 = {
  './wa-sqlite/wa-sqlite': path.join(__dirname, 'scripts/web/sqliteWithFts5.js'),
  './wa-sqlite/wa-sqlite.wasm': path.join(
    __dirname,
    'node_modules/@journeyapps/wa-sqlite/dist/wa-sqlite.wasm',
  ),
};

// Metro keeps every export of a library, and the app uses a sixth of zod. esbuild drops the rest.
const ZOD = path.join(__dirname, 'src/types/zod.ts');
const TRIMMED_ZOD = path.join(__dirname, 'assets/generated/zod.js');
buildSync({ entryPoints: [ZOD], outfile: TRIMMED_ZOD, bundle: true, format: 'esm' });

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const fromSqliteWorker = /expo-sqlite[\\/]web[\\/]worker/.test(context.originModulePath);
  const found = context.resolveRequest(
    context,
    (fromSqliteWorker && SQLITE_WITH_FTS5[moduleName]) || moduleName,
    platform,
  );
  return found.filePath === ZOD ? { ...found, filePath: TRIMMED_ZOD } : found;
};

module.exports = config;
