import { statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import {
  AUDIO_DIRECTORY,
  clipKey,
  clipPath,
  isCurrent,
  leftoverFiles,
  listClips,
  readManifest,
} from './clips';
import { readSource } from './source';

const source = readSource();
const { always, heteronyms, senses, takes } = source.pronunciations;
const clips = listClips(source);
const byName = new Map(clips.map((clip) => [clip.name, clip]));

describe('stored pronunciations', () => {
  it('give a sense for every heteronym in a sentence', () => {
    expect(clips.flatMap(({ name, undecided }) => undecided.map((word) => `${name}: ${word}`))).toEqual([]);
  });

  it('hold no sense for a word that has left its sentence', () => {
    const stale = Object.entries(senses).flatMap(([name, words]) =>
      Object.keys(words)
        .filter((word) => !heteronyms[word] || !byName.get(name)?.readings[word])
        .map((word) => `${name}: ${word}`),
    );
    expect(stale).toEqual([]);
  });

  it('hold no fixed reading that is unused or belongs to a heteronym', () => {
    const used = new Set(clips.flatMap(({ readings }) => Object.keys(readings)));
    expect(Object.keys(always).filter((word) => !used.has(word) || heteronyms[word])).toEqual([]);
  });

  it('hold no take without a clip, and no ending for a sentence', () => {
    const stale = Object.entries(takes).filter(
      ([name, { ending, splitEnd }]) =>
        !byName.has(name) || ((ending || splitEnd) && byName.get(name)?.ipa === null),
    );
    expect(stale).toEqual([]);
  });
});

describe('the key of a clip', () => {
  const clip = { ...clips[0]!, take: undefined };

  it.each([
    { text: 'other' },
    { voice: 'am_michael' as const },
    { ipa: 'ˈʌðər' },
    { readings: { read: 'rɛd' } },
    { take: { speed: 0.9 } },
  ])('changes with %j', (change) => {
    expect(clipKey({ ...clip, ...change })).not.toBe(clipKey(clip));
  });
});

describe('the clips (npm run speech makes them)', () => {
  const manifest = readManifest();

  it('are current for every headword, example and phrase', () => {
    expect(clips).toHaveLength(9000);
    expect(clips.filter((clip) => !isCurrent(clip, manifest)).map(({ name }) => name)).toEqual([]);
  });

  it('leave nothing over', () => {
    expect(leftoverFiles(clips)).toEqual([]);
    expect(Object.keys(manifest).filter((name) => !byName.has(name))).toEqual([]);
  });

  it('lie at most 100 to a folder', () => {
    const counts = new Map<string, number>();
    for (const folder of clips.map(({ name }) => path.dirname(clipPath(name)))) {
      counts.set(folder, (counts.get(folder) ?? 0) + 1);
    }
    expect(Math.max(...counts.values())).toBeLessThanOrEqual(100);
  });

  it('take under 120 MB', () => {
    const sizes = clips.map(({ name }) => statSync(path.join(AUDIO_DIRECTORY, clipPath(name))).size);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(120e6);
  });
});
