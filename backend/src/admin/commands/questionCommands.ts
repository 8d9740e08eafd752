import type { Command } from 'commander';

import { setQuestionStatus } from '../../content/questions/setQuestionStatus';
import type { CommandContext } from '../commandContext';
import { formatOutcome } from '../formatSummary';

const QUESTION_ID_HELP = 'an id such as q123, from export-questions or list-reports';

export function registerQuestionCommands(program: Command, context: CommandContext): void {
  async function publishStatus(questionId: string, status: 'annulled' | 'removed'): Promise<void> {
    const updatedSubjects = await setQuestionStatus(context.getDatabase(), questionId, status);
    context.printLine(`Question ${questionId} is ${status}. ${formatOutcome(updatedSubjects)}`);
  }

  program
    .command('annul-question')
    .description('keep a question readable, but out of mock exams, review and statistics')
    .argument('<question_id>', QUESTION_ID_HELP)
    .action((questionId: string) => publishStatus(questionId, 'annulled'));

  program
    .command('remove-question')
    .description("hide a question, keeping candidates' attempts and notes")
    .argument('<question_id>', QUESTION_ID_HELP)
    .action((questionId: string) => publishStatus(questionId, 'removed'));
}
