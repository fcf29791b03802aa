import { fork, type ChildProcess } from 'node:child_process';
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import * as clips from '../content/clips';
import { readSource } from '../content/source';

function reply<Message>(worker: ChildProcess): Promise<Message> {
  return new Promise((resolve) => worker.once('message', resolve));
}

async function startWorker(): Promise<ChildProcess> {
  const worker = fork(path.join(__dirname, 'worker.ts'), { serialization: 'advanced' });
  worker.on('exit', (code) => code && process.exit(code));
  await reply(worker);
  return worker;
}

function saveManifest(all: readonly clips.Clip[], keys: Record<string, string>): void {
  const draft = `${clips.MANIFEST_FILE}.tmp`;
  const current = Object.fromEntries(all.map(({ name }) => [name, keys[name]]));
  writeFileSync(draft, `${JSON.stringify(current, null, 1)}\n`);
  renameSync(draft, clips.MANIFEST_FILE);
}

async function main(): Promise<void> {
  const all = clips.listClips(readSource());
  const manifest = clips.readManifest();
  for (const file of clips.leftoverFiles(all)) rmSync(path.join(clips.AUDIO_DIRECTORY, file));
  saveManifest(all, manifest);

  const queue = all.filter((clip) => clip.undecided.length === 0 && !clips.isCurrent(clip, manifest));
  const total = queue.length;
  const startedAt = Date.now();
  let made = 0;
  console.log(`${total} of ${all.length} clips to make`);

  async function drain(worker: ChildProcess): Promise<void> {
    for (let clip = queue.shift(); clip; clip = queue.shift()) {
      worker.send(clip);
      const file = path.join(clips.AUDIO_DIRECTORY, clips.clipPath(clip.name));
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, await reply<Buffer>(worker));
      manifest[clip.name] = clips.clipKey(clip);
      saveManifest(all, manifest);
      made += 1;
      const minutesLeft = Math.ceil((((Date.now() - startedAt) / made) * (total - made)) / 60_000);
      if (made % 25 === 0) console.log(`${made} / ${total}, about ${minutesLeft} min left`);
    }
    worker.kill();
  }

  // Workers start in turn, so that only the first downloads the model.
  const running: Promise<void>[] = [];
  while (queue.length > 0 && running.length < availableParallelism())
    running.push(drain(await startWorker()));
  await Promise.all(running);

  const undecided = all.filter((clip) => clip.undecided.length > 0);
  for (const clip of undecided)
    console.error(`${clip.name}: store the sense of ${clip.undecided.join(', ')}`);
  if (undecided.length > 0) process.exitCode = 1;
}

void main();
