import type { Database } from '../database/createDatabase';

/**
 * Each file in `commands/` exports `registerXCommands(program: Command, context: CommandContext)`.
 * An action fails by throwing an Error: the CLI prints its message and exits with status 1.
 */
export type CommandContext = {
  /** Call it inside an action, so that `--help` works without `DATABASE_URL`. */
  getDatabase: () => Database;
  /** Writes a line to standard output. */
  printLine: (line: string) => void;
};
