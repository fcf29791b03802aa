import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export type Platform = 'android' | 'ios';

export interface PhoneExport {
  bundle: Buffer;
  /** The bundle and every asset that it uses. */
  bytes: number;
  /** Expo names each exported asset by its MD5. */
  assetHashes: ReadonlySet<string>;
}

export interface Expected {
  /** The MD5 of each clip of the course by name, or null where it has no file. */
  clips: ReadonlyMap<string, string | null>;
  bytecode: boolean;
}

interface Metadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

export const LOCAL_STORE_TEXT = 'testStoreMode';
// Our product, and the name by which expo-iap finds its native half.
const REAL_STORE_TEXTS = ['premium_monthly', 'ExpoIap'];
const MAX_MEGABYTES = 140;
const HERMES_MAGIC = 'c61fbc03c103191f';

export function md5(file: string): string {
  return createHash('md5').update(readFileSync(file)).digest('hex');
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

export function readExport(directory: string, platform: Platform): PhoneExport {
  const metadata = JSON.parse(readFileSync(path.join(directory, 'metadata.json'), 'utf8')) as Metadata;
  const listed = metadata.fileMetadata[platform];
  const bundle = readFileSync(path.join(directory, listed.bundle));
  const assets = listed.assets.map((asset) => path.join(directory, asset.path));
  return {
    bundle,
    bytes: assets.reduce((total, file) => total + statSync(file).size, bundle.length),
    assetHashes: new Set(assets.map(md5)),
  };
}

export function exportProblems({ bundle, bytes, assetHashes }: PhoneExport, expected: Expected): string[] {
  const problems: string[] = [];
  if (bytes >= MAX_MEGABYTES * 1e6)
    problems.push(`is ${megabytes(bytes)}, and must be under ${MAX_MEGABYTES} MB`);
  if (expected.bytecode && bundle.toString('hex', 0, 8) !== HERMES_MAGIC)
    problems.push('is not Hermes bytecode');

  const lost = [...expected.clips].filter(([, hash]) => !hash || !assetHashes.has(hash));
  if (lost[0]) problems.push(`lacks ${lost.length} of ${expected.clips.size} clips, such as ${lost[0][0]}`);

  // Bytecode keeps ASCII strings as they are, so a search of the bytes finds them.
  for (const text of REAL_STORE_TEXTS) {
    if (!bundle.includes(text)) problems.push(`lacks the real store ("${text}")`);
  }
  if (bundle.includes(LOCAL_STORE_TEXT)) problems.push(`contains the test store ("${LOCAL_STORE_TEXT}")`);
  return problems;
}
