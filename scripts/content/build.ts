import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LEVELS } from '@/types/content';

import { writeClipModules } from './clipModules';
import { toDatabase } from './database';
import { entryProblems } from './entryChecks';
import { toRecords } from './records';
import { GENERATED_DIRECTORY, readSource } from './source';

const SAMPLE_LESSONS = [0, 1, 2];

function build(): void {
  const source = readSource();
  const problems = entryProblems(source);
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const records = toRecords(source);
  const database = toDatabase(records);
  const sampleWords = Object.fromEntries(
    LEVELS.map((level) => {
      const lessons = source.lessons.filter((lesson) => lesson.level === level);
      return [level, SAMPLE_LESSONS.map((index) => lessons[index]?.words[0]?.lemma)];
    }),
  );
  const hash = createHash('sha256').update(database).digest('hex').slice(0, 12);

  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  writeFileSync(path.join(GENERATED_DIRECTORY, 'content.db'), database);
  writeFileSync(path.join(GENERATED_DIRECTORY, 'course.json'), JSON.stringify({ hash, sampleWords }));
  writeClipModules();
  console.log(`Content built: ${records.words.length} words, ${records.phrases.length} phrases`);
}

try {
  build();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
