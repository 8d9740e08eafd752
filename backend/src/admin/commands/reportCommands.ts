import { InvalidArgumentError, type Command } from 'commander';

import { listReports, resolveReport, type ListedReport } from '../../progress/contentReports';
import type { CommandContext } from '../commandContext';

const STEM_EXCERPT_LENGTH = 160;

/** Replaces the characters that could control a terminal, reorder text or imitate another report. */
function formatAsSingleLine(text: string): string {
  return text.replace(/[\s\p{Control}\p{Bidi_Control}]+/gu, ' ').trim();
}

function formatReportLines(report: ListedReport): string[] {
  const state = report.resolved_at ? 'resolved' : 'open';
  const stem = formatAsSingleLine(report.stem);
  const ellipsis = stem.length > STEM_EXCERPT_LENGTH ? '…' : '';
  return [
    `Report ${report.report_number} (${state}, ${report.created_at.toISOString()})`,
    `  Question: ${report.question_id} (${report.status}, key ${report.answer_key ?? 'none'})`,
    `  Stem:     ${stem.slice(0, STEM_EXCERPT_LENGTH)}${ellipsis}`,
    `  Reason:   ${formatAsSingleLine(report.reason)}`,
  ];
}

function parseReportNumber(value: string): number {
  if (!/^\d{1,9}$/.test(value)) {
    throw new InvalidArgumentError('Expected a report number, as printed by list-reports.');
  }
  return Number(value);
}

export function registerReportCommands(program: Command, context: CommandContext): void {
  const { getDatabase, printLine } = context;

  program
    .command('list-reports')
    .description('list the open content problems that candidates reported')
    .option('--all', 'include resolved reports', false)
    .action(async (options: { all: boolean }) => {
      const reports = await listReports(getDatabase(), { includeResolved: options.all });
      if (reports.length === 0) printLine(options.all ? 'No reports.' : 'No open reports.');
      for (const line of reports.flatMap(formatReportLines)) printLine(line);
    });

  program
    .command('resolve-report')
    .description('mark a report as resolved')
    .argument('<report_number>', 'the number printed by list-reports', parseReportNumber)
    .action(async (reportNumber: number) => {
      await resolveReport(getDatabase(), reportNumber);
      printLine(`Resolved report ${reportNumber}.`);
    });
}
