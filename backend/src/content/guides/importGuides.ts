import { isUtf8 } from 'node:buffer';
import { statSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../../database/createDatabase';
import type { GuideSectionRecord } from '../../database/tables/contentTables';
import { InvalidContentError, InvalidValueError } from '../contentErrors';
import { createFigureImporter, type FigureImporter } from '../figures/figureImporter';
import type {
  ImportCounts,
  Publication,
  PublicationOptions,
  UpdatedSubject,
} from '../publishing/publication';
import { runPublication } from '../publishing/runPublication';
import { parseGuide, parseSection } from './parseGuide';
import { resolveReferences } from './resolveReferences';

type Guide = { subjectId: string; topicId: string; title: string; sections: GuideSectionRecord[] };
type GuideImport = { publication: Publication; figureImporter: FigureImporter; problems: string[] };

async function listGuideFiles(directory: string): Promise<string[]> {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`No such directory: ${directory}`);
  }
  const relativePaths = await readdir(directory, { recursive: true });
  const guidePaths = relativePaths.filter(
    (relativePath) => /\.md$/i.test(relativePath) && path.basename(relativePath) !== 'README.md',
  );
  if (guidePaths.length === 0) throw new Error(`No .md files in the directory ${directory}`);
  return guidePaths.sort().map((relativePath) => path.join(directory, relativePath));
}

/** An invalid section adds to `problems`, so that the other sections are still checked. */
async function readGuide(
  { publication, figureImporter, problems }: GuideImport,
  filePath: string,
): Promise<Guide> {
  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) throw new InvalidValueError('the text is not valid UTF-8');
  const source = parseGuide(bytes.toString());
  const subjectId = publication.taxonomy.getSubjectId(source.subject);
  const topicId = publication.taxonomy.getTopicId(subjectId, source.topic);

  const sections: GuideSectionRecord[] = [];
  for (const sectionSource of source.sections) {
    try {
      const { kind, title, body, references } = parseSection(sectionSource);
      sections.push({
        kind,
        title,
        body: await figureImporter.importFigures(body, path.dirname(filePath)),
        questionIds: await resolveReferences(publication.database, subjectId, references),
      });
    } catch (error) {
      if (!(error instanceof InvalidValueError)) throw error;
      problems.push(`${filePath}, section "${sectionSource.heading}": ${error.message}`);
    }
  }
  return { subjectId, topicId, title: source.title, sections };
}

/** Returns the count to which the guide belongs. */
async function saveGuide(publication: Publication, guide: Guide): Promise<keyof ImportCounts> {
  const { subjectId, topicId, title, sections } = guide;
  const published = await publication.database
    .selectFrom('guides')
    .select(['title', 'sections'])
    .where('topic_id', '=', topicId)
    .executeTakeFirst();
  if (isDeepStrictEqual(published, { title, sections })) return 'unchangedCount';

  const values = { title, sections: JSON.stringify(sections) };
  await publication.database
    .insertInto('guides')
    .values({ ...values, topic_id: topicId })
    .onConflict((conflict) => conflict.column('topic_id').doUpdateSet(values))
    .execute();
  publication.staleSubjectIds.add(subjectId);
  return published ? 'changedCount' : 'addedCount';
}

/** Publishes each Markdown file under `directory`, or throws `InvalidContentError`. */
export async function importGuides(
  database: Database,
  directory: string,
  options: PublicationOptions = {},
): Promise<ImportCounts & { updatedSubjects: UpdatedSubject[] }> {
  const filePaths = await listGuideFiles(directory);
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0 };

  async function importFiles(publication: Publication): Promise<void> {
    const figureImporter = createFigureImporter(publication.database);
    const filePathsByTopicId = new Map<string, string>();
    const problems: string[] = [];
    for (const filePath of filePaths) {
      try {
        const guide = await readGuide({ publication, figureImporter, problems }, filePath);
        const earlierPath = filePathsByTopicId.get(guide.topicId);
        if (earlierPath) throw new InvalidValueError(`${earlierPath} has the same topic`);
        filePathsByTopicId.set(guide.topicId, filePath);
        counts[await saveGuide(publication, guide)] += 1;
      } catch (error) {
        if (!(error instanceof InvalidValueError)) throw error;
        problems.push(`${filePath}: ${error.message}`);
      }
    }
    if (problems.length > 0) throw new InvalidContentError(problems);
  }

  const updatedSubjects = await runPublication(database, importFiles, options);
  return { ...counts, updatedSubjects };
}
