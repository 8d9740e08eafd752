import { AppError } from '../../lib/appError';

/** Settles as `promise` does, or rejects with `request_cancelled` as soon as `signal` aborts. */
export function rejectOnAbort<Result>(
  promise: Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AppError('request_cancelled', 'signal was aborted'));
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}
