import type { GuideSectionChunk } from '@certame/contract';
import { beforeEach, describe, expect, it } from 'vitest';

import { grantPremium } from '../../src/billing/grantPremium';
import { importGuides } from '../../src/content/guides/importGuides';
import { publishTestGuide, runWithFiles, type TestFiles } from '../support/publishTestContent';
import { buildPng, listProblems, setUpContentFixture } from './contentFixture';

const {
  getChunkContent,
  getDatabase,
  getFirstTopic,
  getServer,
  importRows,
  listSubjects,
  sendGet,
} = setUpContentFixture();

const FRONT_MATTER = '---\nsubject: Direito Administrativo\ntopic: Licitações\ntitle: Guia\n---\n';
const FREE_SECTIONS = ['## Teoria: Um\nA', '## Teoria: Dois\nB', '## Teoria: Três\nC'];

beforeEach(() =>
  importRows([
    { id: 'adm-001', stem: 'Um' },
    { id: 'adm-002', stem: 'Dois' },
  ]),
);

function publishGuide(sections: string[], figures?: TestFiles) {
  return publishTestGuide(getDatabase(), sections, figures);
}

function importGuideFiles(files: TestFiles) {
  return runWithFiles(files, (directory) => importGuides(getDatabase(), directory));
}

async function listSections() {
  return (await getFirstTopic()).guide?.sections ?? [];
}

async function getFirstSectionChunk(): Promise<GuideSectionChunk> {
  const [section] = await listSections();
  return JSON.parse(await getChunkContent(section?.chunk.hash)) as GuideSectionChunk;
}

describe('import', () => {
  it('publishes an outline from Portuguese and English headings', async () => {
    await publishGuide([
      '## Teoria: Conceito: o que é\nTexto.',
      '## Teste rápido: Confira\nQuestões: adm-001',
      '## Exercises: Pratique\nQuestions: q1, q2',
    ]);

    expect(await listSections()).toMatchObject([
      { order: 1, kind: 'theory', title: 'Conceito: o que é', questionCount: 0 },
      { order: 2, kind: 'quickCheck', title: 'Confira', questionCount: 1 },
      { order: 3, kind: 'exercises', title: 'Pratique', questionCount: 2 },
    ]);
  });

  it('separates the question list from the body, keeping its order', async () => {
    await publishGuide(['## Exercícios: Pratique\nResolva.\n\nQuestões: adm-002, q1']);

    expect(await getFirstSectionChunk()).toEqual({
      body: 'Resolva.',
      questions: [
        { id: 'q2', subjectId: 's1', topicId: 't1' },
        { id: 'q1', subjectId: 's1', topicId: 't1' },
      ],
    });
  });

  it('keeps subheadings and fenced code in the body', async () => {
    const body = '### Exemplo\n\n```\n## comentário\n```';

    await publishGuide([`## Teoria: Shell\n${body}`]);

    expect(await getFirstSectionChunk()).toMatchObject({ body });
  });

  it('reads a file with a BOM and CRLF', async () => {
    await importGuideFiles({
      'a.md': `\uFEFF${FRONT_MATTER}## Teoria: Um\nA\nB`.replaceAll('\n', '\r\n'),
    });

    expect(await getFirstSectionChunk()).toMatchObject({ body: 'A\nB' });
  });

  it('flags the topic in the catalog', async () => {
    await publishGuide(FREE_SECTIONS);

    expect(await listSubjects()).toMatchObject([{ version: 2, topics: [{ hasGuide: true }] }]);
  });

  it('changes no version on a second import', async () => {
    await publishGuide(FREE_SECTIONS);

    expect(await publishGuide(FREE_SECTIONS)).toMatchObject({
      unchangedCount: 1,
      updatedSubjects: [],
    });
  });
});

describe('refusals', () => {
  it.each([
    ['an unknown kind', '## Resumo: Um\nA', 'expected "Teoria:"'],
    ['empty theory', '## Teoria: Um', 'the section has no text'],
    ['exercises without questions', '## Exercícios: Um\nA', 'needs a line such as "Questões:'],
    ['an unknown reference', '## Exercícios: Um\nQuestões: adm-009', 'no question "adm-009"'],
    ['a repeated reference', '## Exercícios: Um\nQuestões: adm-001, q1', '"q1" is listed twice'],
    ['text before the first section', 'Olá.\n## Teoria: Um\nA', 'must follow the front matter'],
    ['an oversized section', `## Teoria: Um\n${'a'.repeat(20_001)}`, 'the limit is 20000'],
  ])('refuses %s', async (_description, section, expectedMessage) => {
    expect(await listProblems(publishGuide([section]))).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it.each([
    [{ id: 'adm-001', year: '2020' }, '"adm-001" is ambiguous, so use one of q1, q3'],
    [{ question_id: 'q1', status: 'removed' }, 'question "adm-001" was removed'],
    [{ question_id: 'q1', subject: 'Ética' }, 'the subject has no question "adm-001"'],
  ])('refuses a reference after the import of %o', async (cells, expectedMessage) => {
    await importRows([cells]);

    const problems = await listProblems(publishGuide(['## Exercícios: Um\nQuestões: adm-001']));

    expect(problems).toEqual([`guide.md, section "Exercícios: Um": ${expectedMessage}`]);
  });

  it.each([
    ['no front matter', '', 'must start with front matter'],
    ['JavaScript front matter', '---js\n{ title: 1 + 1 }\n---\n', 'must start with front matter'],
    ['an unquoted colon', FRONT_MATTER.replace('Guia', 'Guia: um'), 'put quotes around a value'],
    ['no title', FRONT_MATTER.replace('title: Guia\n', ''), 'front matter needs "title"'],
    ['an unknown topic', FRONT_MATTER.replace('Licitações', 'Atos'), 'is named "Atos"'],
  ])('refuses a file with %s', async (_description, frontMatter, expectedMessage) => {
    const problems = await listProblems(
      importGuideFiles({ 'a.md': `${frontMatter}## Teoria: Um\nA` }),
    );

    expect(problems).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it('refuses two guides for one topic, and publishes neither', async () => {
    const guide = `${FRONT_MATTER}## Teoria: Um\nA`;

    const problems = await listProblems(importGuideFiles({ 'a.md': guide, 'b.md': guide }));

    expect(problems).toEqual(['b.md: a.md has the same topic']);
    expect(await listSections()).toEqual([]);
  });
});

describe('later changes to a question', () => {
  it.each([
    [{ topic: 'Atos' }, [{ id: 'q1', topicId: 't2' }, { id: 'q2' }]],
    [{ subject: 'Ética' }, [{ id: 'q2' }]],
    [{ status: 'removed' }, [{ id: 'q2' }]],
  ])('updates the section after %o', async (cells, expectedQuestions) => {
    await publishGuide(['## Exercícios: Um\nQuestões: q1, q2']);

    await importRows([{ question_id: 'q1', ...cells }]);

    expect((await getFirstSectionChunk()).questions).toMatchObject(expectedQuestions);
  });
});

describe('premium access', () => {
  async function publishFourthSection(firstSections = FREE_SECTIONS) {
    await publishGuide([...firstSections, '## Teoria: Quatro\n![a](a.png)'], {
      'a.png': await buildPng(),
    });
    const section = (await listSections())[3];
    return {
      sectionUrl: `/chunks?hashes=${section?.chunk.hash}`,
      figureUrl: `/chunks?hashes=${section?.figureChunks[0]?.hash}`,
    };
  }

  it('flags the sections after the third', async () => {
    await publishFourthSection();

    expect((await listSections()).map((section) => section.isPremium)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  it.each(['sectionUrl', 'figureUrl'] as const)(
    'refuses the %s to a free user',
    async (urlName) => {
      const urls = await publishFourthSection();

      expect((await sendGet(urls[urlName])).json()).toMatchObject({ code: 'premium_required' });
    },
  );

  it('serves a premium section to a premium user', async () => {
    const { sectionUrl } = await publishFourthSection();
    const user = await getServer().signInUser();
    await grantPremium(getDatabase(), user.email, 30);

    expect((await user.sendRequest('GET', sectionUrl)).statusCode).toBe(200);
  });

  it('serves a figure that a free section uses too', async () => {
    const { figureUrl } = await publishFourthSection(
      FREE_SECTIONS.with(0, '## Teoria: Um\nVeja ![a](a.png)'),
    );

    expect((await sendGet(figureUrl)).statusCode).toBe(200);
  });

  it('still refuses a premium section after it is replaced', async () => {
    const { sectionUrl } = await publishFourthSection();

    await publishGuide([...FREE_SECTIONS, '## Teoria: Quatro\nNovo texto.']);

    expect((await sendGet(sectionUrl)).statusCode).toBe(403);
  });

  it('refuses a section that moves from third to fourth', async () => {
    await publishGuide(FREE_SECTIONS);
    const thirdSection = (await listSections())[2];

    await publishGuide(['## Teoria: Zero\nIntrodução.', ...FREE_SECTIONS]);

    expect((await sendGet(`/chunks?hashes=${thirdSection?.chunk.hash}`)).statusCode).toBe(403);
  });
});
