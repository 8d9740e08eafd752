import { Command } from 'commander';

import type { CommandContext } from './commandContext';
import { registerAccountCommands } from './commands/accountCommands';
import { registerGuideCommands } from './commands/guideCommands';
import { registerPremiumCommands } from './commands/premiumCommands';
import { registerQuestionCommands } from './commands/questionCommands';
import { registerReportCommands } from './commands/reportCommands';
import { registerSpreadsheetCommands } from './commands/spreadsheetCommands';
import { registerTaxonomyCommands } from './commands/taxonomyCommands';

export function createProgram(context: CommandContext): Command {
  const program = new Command('npm run admin --')
    .description('Publishes content to, and manages, the Certame database at DATABASE_URL.')
    .addHelpText('after', '\nThe guide for editors is docs/content.md.');
  registerSpreadsheetCommands(program, context);
  registerQuestionCommands(program, context);
  registerTaxonomyCommands(program, context);
  registerGuideCommands(program, context);
  registerReportCommands(program, context);
  registerPremiumCommands(program, context);
  registerAccountCommands(program, context);
  return program;
}
