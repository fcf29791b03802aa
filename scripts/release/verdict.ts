/** Runs a check as the whole program: any problem is printed and fails it. */
export function conclude(problems: Promise<readonly string[]>, success: string): void {
  void problems
    .catch((error: Error) => [error.message])
    .then((found) => {
      if (found.length === 0) return console.log(success);
      console.error(found.join('\n'));
      process.exitCode = 1;
    });
}

/** Compares what a build holds with the complete list of what it should. */
export function mismatches(kind: string, found: readonly string[], expected: readonly string[]): string[] {
  return [
    ...[...new Set(found)]
      .filter((name) => !expected.includes(name))
      .map((name) => `${kind} ${name} is not one that we use`),
    ...expected.filter((name) => !found.includes(name)).map((name) => `${kind} ${name} is missing`),
  ];
}
