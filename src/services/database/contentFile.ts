import { Directory } from 'expo-file-system';
import { defaultDatabaseDirectory, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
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

export async function openContentFile(options: SQLiteOpenOptions, sqliteStarted: Promise<unknown>): Promise<SQLiteDatabase> {
  await sqliteStarted;
  for (const file of new Directory(`file://${defaultDatabaseDirectory}`).list()) {
    if (file.name.startsWith('content-') && !file.name.startsWith(NAME)) file.delete();
  }
  return install(options, false).catch(() => install(options, true));
}
