import { AppError } from '../lib/appError';

/** Refuses input at once that the API would reject only after the screen had reported it saved. */
export function assertLength(
  parameterName: string,
  { length }: { length: number },
  minimum: number,
  maximum: number,
): void {
  if (length >= minimum && length <= maximum) return;
  throw new AppError(
    'invalid_request',
    `Length of ${parameterName} is ${length}, expected ${minimum} to ${maximum}`,
  );
}
