/** One invalid value. The importer that catches it adds the location and continues. */
export class InvalidValueError extends Error {}

/** Every problem that an import found, one per line. Throwing it rolls the publication back. */
export class InvalidContentError extends Error {
  constructor(readonly problems: string[]) {
    const problemCount = problems.length === 1 ? '1 problem' : `${problems.length} problems`;
    super(`Nothing was published. Found ${problemCount}:\n${problems.join('\n')}`);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
