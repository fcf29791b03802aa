import type { Databases } from '@/services/database/databases';
import { openDatabases } from '@/services/database/open';

let opening: Promise<Databases> | undefined;

export function databases(): Promise<Databases> {
  opening ??= openDatabases();
  return opening;
}
