import type { Command } from 'commander';

import { deleteAccount } from '../../account/deleteAccount';
import { getUserIdByEmail } from '../../account/profiles';
import type { CommandContext } from '../commandContext';

const DELETION_HELP = `
The deletion cannot be undone: first confirm that the request came from this address.
It does not cancel a store subscription.`;

export function registerAccountCommands(program: Command, context: CommandContext): void {
  program
    .command('delete-account')
    .description("delete an account and all of its records, at its owner's request")
    .argument('<email>', 'address of the account')
    .addHelpText('after', DELETION_HELP)
    .action(async (email: string) => {
      const database = context.getDatabase();
      await deleteAccount(database, await getUserIdByEmail(database, email));
      context.printLine(`Deleted the account of ${email}.`);
    });
}
