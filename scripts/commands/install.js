// Runs before anything is installed, so it may use only Node's own modules.
const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');

// `npm pack` leaves package-lock.json out, so the prepack script ships it as a shrinkwrap.
const LOCKFILES = ['npm-shrinkwrap.json', 'package-lock.json'];

/** @type {(file: string) => Record<string, { version?: string, optional?: boolean }>} */
const readPackages = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

/**
 * Compares versions, because file times mean nothing after a checkout or in a tarball.
 * @type {(directory: string, lockfile: string) => boolean}
 */
function matchesLockfile(directory, lockfile) {
  // npm writes this record last, so an install that was cut short has none.
  const record = path.join(directory, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = readPackages(record);
  return Object.entries(readPackages(lockfile)).every(([place, { version, optional }]) =>
    installed[place] ? installed[place].version === version : place === '' || optional,
  );
}

/** @type {(directory: string, env?: Record<string, string>) => void} */
function installIfNeeded(directory, env = {}) {
  const lockfile = LOCKFILES.map((name) => path.join(directory, name)).find((file) => existsSync(file));
  if (lockfile && matchesLockfile(directory, lockfile)) return;

  console.log('Installing dependencies. This takes a few minutes, once.');
  // Through a shell, because npm is a batch file on Windows.
  const { status } = spawnSync(`npm ${lockfile ? 'ci' : 'install'} --include=dev --no-audit --no-fund`, {
    cwd: directory,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { installIfNeeded };
