import { InvalidArgumentError } from 'commander';

import { getErrorMessage } from '../content/contentErrors';

/** Adapts a parser so that Commander reports its error with the option's name. */
export function createOptionParser<Value>(parseValue: (text: string) => Value) {
  return (text: string): Value => {
    try {
      return parseValue(text);
    } catch (error) {
      throw new InvalidArgumentError(getErrorMessage(error));
    }
  };
}
