import type { Page } from '@playwright/test';

import type { Site } from './server';

// expo-sqlite keeps each database in a pool file, behind a header that starts with the database's path.
const POOL = { directory: 'expo-sqlite', path: '/progress.db', headerSize: 4096 };

/** A page of the same origin without the app, which releases its files. */
async function closeApp(page: Page, site: Site): Promise<void> {
  await page.goto(`${site.url}/metadata.json`);
}

async function exchange(page: Page, replacement: string | null): Promise<string> {
  return page.evaluate(
    async ({ directory, path, headerSize, replacementUrl }) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(directory);
      for await (const handle of (
        pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
      ).values()) {
        const file = await handle.getFile();
        if (!(await file.slice(0, headerSize).text()).startsWith(`${path}\0`)) continue;
        if (replacementUrl === null) {
          const reader = new FileReader();
          reader.readAsDataURL(file.slice(headerSize));
          await new Promise((resolve) => reader.addEventListener('load', resolve));
          return String(reader.result).split(',')[1] ?? '';
        }
        const header = await file.slice(0, headerSize).arrayBuffer();
        const data = await (await fetch(replacementUrl)).blob();
        // The closed app's worker lets go of its lock a moment after the page is gone.
        for (let tries = 0; ; tries += 1) {
          try {
            const writer = await handle.createWritable();
            await writer.write(new Blob([header, data]));
            await writer.close();
            return '';
          } catch (error) {
            if (tries === 100) throw error;
            await new Promise((resolve) => setTimeout(resolve, 100));
          }
        }
      }
      throw new Error('The app has not made its progress database yet');
    },
    { ...POOL, replacementUrl: replacement },
  );
}

/** Closes the app, which must have run once, and puts these bytes in the place of its progress database. */
export async function writeProgressFile(page: Page, site: Site, bytes: Buffer): Promise<void> {
  await closeApp(page, site);
  await exchange(page, site.offer(bytes));
}

/** Closes the app and reads its progress database. */
export async function readProgressFile(page: Page, site: Site): Promise<Buffer> {
  await closeApp(page, site);
  return Buffer.from(await exchange(page, null), 'base64');
}
