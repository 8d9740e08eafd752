/** Resolves when `operation` does, or after `timeoutMs`. The operation is not cancelled. */
export function waitWithTimeout(operation: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
