import type { Command } from 'commander';

import { importGuides } from '../../content/guides/importGuides';
import type { CommandContext } from '../commandContext';
import { formatCounts, formatOutcome } from '../formatSummary';

const GUIDE_HELP = `
Import the questions first. Sections after the third are premium. A guide looks like this:

  ---
  subject: Língua Portuguesa
  topic: Crase
  title: Crase sem mistério
  ---
  ## Teoria: A regra geral
  Text in Markdown.
  ## Teste rápido: Confira
  Questões: q12
  ## Exercícios: Pratique
  Questões: por-014, por-015`;

export function registerGuideCommands(program: Command, context: CommandContext): void {
  program
    .command('import-guides')
    .description('validate and publish study guides')
    .argument('<directory>', 'a directory with one .md file per guide')
    .option('--dry-run', 'validate and count, but publish nothing')
    .addHelpText('after', GUIDE_HELP)
    .action(async (directory: string, options: { dryRun?: boolean }) => {
      const summary = await importGuides(context.getDatabase(), directory, options);
      context.printLine(formatOutcome(summary.updatedSubjects, options));
      context.printLine(`Guides: ${formatCounts(summary)}.`);
    });
}
