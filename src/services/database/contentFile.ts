import { Directory, Paths } from 'expo-file-system';
import { importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteDatabase, SQLiteOpenOptions } from 'expo-sqlite';

import contentAsset from '../../../assets/generated/content.db';
import { hash } from '../../../assets/generated/course.json';

// An imported database is never replaced, so each edition of the course gets its own name.
const NAME = `content-${hash}.db`;

async function install(options: SQLiteOpenOptions, forceOverwrite: boolean): Promise<SQLiteDatabase> {
  await importDatabaseFromAssetAsync(NAME, { assetId: contentAsset, forceOverwrite });
  const database = await openDatabaseAsync(NAME, options);
  try {
    // SQLite refuses a file that is shorter than its header says, as a copy cut short would be.
    await database.getFirstAsync('SELECT 1 FROM categories');
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

async function removeOlderEditions(): Promise<void> {
  for (const file of new Directory(Paths.document, 'SQLite').list()) {
    if (file.name.startsWith('content-') && !file.name.startsWith(NAME)) file.delete();
  }
}

export async function openContentFile(
  options: SQLiteOpenOptions,
  sqliteStarted: Promise<unknown>,
): Promise<SQLiteDatabase> {
  await sqliteStarted;
  // An old copy only takes space, so it must never keep the app from opening.
  await removeOlderEditions().catch(() => undefined);
  return install(options, false).catch(() => install(options, true));
}
