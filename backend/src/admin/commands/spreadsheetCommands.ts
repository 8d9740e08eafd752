import { TextDecoder } from 'node:util';

import type { Command } from 'commander';

import { parseLevel, parseYear } from '../../content/questions/cellParsers';
import { exportQuestions, type ExportOptions } from '../../content/questions/exportQuestions';
import { importQuestions } from '../../content/questions/importQuestions';
import { parseName } from '../../content/textValues';
import type { CommandContext } from '../commandContext';
import { createOptionParser } from '../createOptionParser';
import { formatCounts, formatOutcome } from '../formatSummary';
import { runWithProgressBar } from '../runWithProgressBar';

const IMPORT_HELP = `
Required columns: subject, board, year, exam_name, level, stem, answer_key
Optional columns: question_id, id, topic, type, passage, option_a to option_e,
  status, commentary, legal_ref, source_url, text_format
Portuguese headers and values work too. If any row is invalid, nothing is published.

Examples:
  npm run admin -- import-questions questoes.xlsx --dry-run
  npm run admin -- import-questions tj.csv --board FGV --year 2024 --exam-name "TJ 2024" --level médio`;

type ImportFlags = {
  dryRun?: boolean;
  append?: boolean;
  restore?: boolean;
  encoding: string;
  subject?: string;
  board?: string;
  year?: number;
  examName?: string;
  level?: string;
};

const parseNameOption = createOptionParser(parseName);
const parseYearOption = createOptionParser(parseYear);
const parseLevelOption = createOptionParser(parseLevel);
const parseEncodingOption = createOptionParser((label) => new TextDecoder(label).encoding);

async function runImport(context: CommandContext, filePaths: string[], flags: ImportFlags) {
  const { subject, board, year, examName, level, ...options } = flags;
  const defaults = { subject, board, year: year?.toString(), exam_name: examName, level };
  const summary = await runWithProgressBar((onProgress) =>
    importQuestions(context.getDatabase(), filePaths, { ...options, defaults, onProgress }),
  );
  for (const notice of summary.notices) context.printLine(notice);
  context.printLine(formatOutcome(summary.updatedSubjects, options));
  context.printLine(`Questions: ${formatCounts(summary)}.`);
}

export function registerSpreadsheetCommands(program: Command, context: CommandContext): void {
  program
    .command('import-questions')
    .description('validate spreadsheets and publish their questions')
    .argument('<files...>', 'CSV or XLSX files')
    .option('--dry-run', 'validate and count, but publish nothing')
    .option('--append', 'add rows that look like corrections as new questions')
    .option('--restore', 'let rows undo an annulment or a removal')
    .option('--encoding <name>', 'CSV encoding, such as windows-1252', parseEncodingOption, 'utf-8')
    .optionsGroup('Values for a missing column or an empty cell:')
    .option('--subject <name>', 'subject', parseNameOption)
    .option('--board <name>', 'exam board', parseNameOption)
    .option('--year <year>', 'year of the exam', parseYearOption)
    .option('--exam-name <name>', 'name of the exam', parseNameOption)
    .option('--level <level>', 'fundamental, médio or superior', parseLevelOption)
    .addHelpText('after', IMPORT_HELP)
    .action((filePaths: string[], flags: ImportFlags) => runImport(context, filePaths, flags));

  program
    .command('export-questions')
    .description('write questions to a spreadsheet, to edit and import again')
    .argument('<file>', 'a .csv or .xlsx file; figures go in a "figures" directory beside it')
    .option('--subject <name>', 'only this subject', parseNameOption)
    .option('--board <name>', 'only this board', parseNameOption)
    .option('--year <year>', 'only this year', parseYearOption)
    .option('--overwrite', 'replace the file if it exists')
    .action(async (filePath: string, options: ExportOptions) => {
      const summary = await runWithProgressBar((onProgress) =>
        exportQuestions(context.getDatabase(), filePath, { ...options, onProgress }),
      );
      context.printLine(
        `Wrote ${filePath}. Questions: ${summary.questionCount}. Figures: ${summary.figureCount}.`,
      );
    });
}
