import createSqlite from '@journeyapps/wa-sqlite/dist/wa-sqlite.mjs';

export default function sqliteWithFts5(options) {
  // Expo rewrites import.meta to this global, and defines it only on the page, not in a worker.
  globalThis.__ExpoImportMetaRegistry ??= { url: self.location.href };
  return createSqlite(options);
}
