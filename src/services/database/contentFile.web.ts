import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync, type SQLiteDatabase, type SQLiteOpenOptions } from 'expo-sqlite';

import contentAsset from '../../../assets/generated/content.db';

/** In memory: ten times faster than importing a file, and an update leaves no old copy behind. */
export async function openContentFile(
  options: SQLiteOpenOptions,
  sqliteStarted: Promise<unknown>,
): Promise<SQLiteDatabase> {
  const response = await fetch(Asset.fromModule(contentAsset).uri);
  if (!response.ok) throw new Error(`The course did not load: ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  // The worker starts SQLite twice if two databases open at once.
  await sqliteStarted;
  return deserializeDatabaseAsync(bytes, options);
}
