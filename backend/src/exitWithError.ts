function describeError(error: NodeJS.ErrnoException): string {
  // A refused connection to a host with several addresses has a code and no message.
  const description = error.message || String(error.code);
  return error.cause instanceof Error
    ? `${description}: ${describeError(error.cause)}`
    : description;
}

/** Prints `error` with its causes and no stack trace, and exits with status 1. */
export function exitWithError(error: Error): never {
  console.error(describeError(error));
  process.exit(1);
}
