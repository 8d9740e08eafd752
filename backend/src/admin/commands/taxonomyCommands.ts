import { SUBJECT_ICONS } from '@certame/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';

import { parseName } from '../../content/textValues';
import {
  updateSubject,
  updateTopic,
  type SubjectUpdate,
  type TopicUpdate,
} from '../../content/updateTaxonomy';
import type { CommandContext } from '../commandContext';
import { createOptionParser } from '../createOptionParser';

const NAME_HELP = 'new name; imports still accept the old one';
const ORDER_HELP = 'position in the list, from 1';

function parsePosition(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

function assertAnyOption(update: SubjectUpdate): void {
  if (Object.keys(update).length === 0)
    throw new Error('No change was given; --help lists the options');
}

export function registerTaxonomyCommands(program: Command, context: CommandContext): void {
  program
    .command('update-subject')
    .description('rename or reorder a subject, or change its icon')
    .argument('<subject>', 'name of the subject')
    .option('--name <name>', NAME_HELP, createOptionParser(parseName))
    .option('--order <position>', ORDER_HELP, parsePosition)
    .addOption(new Option('--icon <icon>', 'icon shown in the app').choices(SUBJECT_ICONS))
    .action(async (subjectName: string, update: SubjectUpdate) => {
      assertAnyOption(update);
      await updateSubject(context.getDatabase(), subjectName, update);
      context.printLine(`Updated the subject ${update.name ?? subjectName}.`);
    });

  program
    .command('update-topic')
    .description('rename or reorder a topic')
    .argument('<subject>', 'name of its subject')
    .argument('<topic>', 'name of the topic')
    .option('--name <name>', NAME_HELP, createOptionParser(parseName))
    .option('--order <position>', ORDER_HELP, parsePosition)
    .action(async (subjectName: string, topicName: string, update: TopicUpdate) => {
      assertAnyOption(update);
      await updateTopic(context.getDatabase(), subjectName, topicName, update);
      context.printLine(`Updated the topic ${update.name ?? topicName}.`);
    });
}
