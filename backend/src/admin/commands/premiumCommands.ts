import { InvalidArgumentError, type Command } from 'commander';

import { grantPremium } from '../../billing/grantPremium';
import type { CommandContext } from '../commandContext';

const MAX_GRANT_DAYS = 3_650;

function parseDayCount(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_GRANT_DAYS) {
    throw new InvalidArgumentError(`Expected an integer from 0 to ${MAX_GRANT_DAYS}.`);
  }
  return Number(text);
}

export function registerPremiumCommands(program: Command, context: CommandContext): void {
  program
    .command('grant-premium')
    .description('give an account premium access, replacing any earlier grant')
    .argument('<email>', 'address of an existing account')
    .requiredOption('--days <n>', 'duration from now; 0 ends the grant', parseDayCount)
    .action(async (email: string, { days }: { days: number }) => {
      const expiresAt = await grantPremium(context.getDatabase(), email, days);
      context.printLine(`The premium grant of ${email} ends at ${expiresAt.toISOString()}`);
    });
}
