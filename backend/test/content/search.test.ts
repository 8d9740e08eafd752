import type { SearchPage } from '@certame/contract';
import { describe, expect, it } from 'vitest';

import { setQuestionStatus } from '../../src/content/questions/setQuestionStatus';
import { buildNumberedRows, buildRowsCsv, setUpContentFixture } from './contentFixture';

const { getDatabase, getJson, importFiles, importRows, sendGet } = setUpContentFixture();

function getSearchPage(parameters: Record<string, string>): Promise<SearchPage> {
  return getJson(`/questions/search?${new URLSearchParams(parameters).toString()}`);
}

async function searchIds(query: string): Promise<string[]> {
  return (await getSearchPage({ q: query })).questions.map((question) => question.id);
}

describe('matching', () => {
  it.each(['licitacao', 'licitação', 'licitações', 'LICITACOES'])(
    'finds every spelling from %s',
    async (query) => {
      await importRows(
        ['A licitacao', 'A licitação', 'As licitações', 'O contrato'].map((stem) => ({ stem })),
      );

      expect(await searchIds(query)).toEqual(['q3', 'q2', 'q1']);
    },
  );

  it.each([
    ['orgao publico', 'Os órgãos públicos'],
    ['acao', 'As ações'],
    ['competencia constitucional', 'As competências constitucionais'],
    ['servidor estavel', 'Os servidores estáveis'],
    ['bem lei civil', 'Os bens nas leis civis'],
    ['lei 8112', 'A Lei nº 8.112/1990'],
    ['input', 'A marca <INPUT> do HTML'],
    ["prazo & !(legal) | ':*", 'O prazo legal'],
  ])('finds "%s" in "%s"', async (query, stem) => {
    await importRows([{ stem }]);

    expect(await searchIds(query)).toEqual(['q1']);
  });

  it.each(['Pará', 'PARÁ', 'para'])(
    'finds the state, not the preposition, from %s',
    async (query) => {
      await importRows([{ stem: 'O Estado do Pará.' }, { stem: 'Para os fins do parágrafo' }]);

      expect(await searchIds(query)).toEqual(['q1']);
    },
  );

  it('indexes a word that an earlier file of the import also has', async () => {
    await importFiles({
      'a.csv': buildRowsCsv([{ stem: 'Prazo do recurso' }]),
      'b.csv': buildRowsCsv([{ stem: 'Prazo da posse' }]),
    });

    expect(await searchIds('prazo')).toEqual(['q2', 'q1']);
  });

  it('requires every word', async () => {
    await importRows([{ stem: 'Prazo do recurso' }, { stem: 'Prazo da posse' }]);

    expect(await searchIds('prazo recurso')).toEqual(['q1']);
  });

  it.each(['para os', '???'])('finds nothing for "%s", which has no keyword', async (query) => {
    await importRows([{ stem: 'Para os fins???' }]);

    expect(await searchIds(query)).toEqual([]);
  });

  it('follows a corrected stem', async () => {
    await importRows([{ stem: 'Prazo' }]);

    await importRows([{ question_id: 'q1', stem: 'Recurso' }]);

    expect([await searchIds('prazo'), await searchIds('recurso')]).toEqual([[], ['q1']]);
  });

  it('omits a removed question', async () => {
    await importRows([{ stem: 'Prazo' }]);

    await setQuestionStatus(getDatabase(), 'q1', 'removed');

    expect(await searchIds('prazo')).toEqual([]);
  });
});

describe('results', () => {
  it('returns the reference and an excerpt without markup', async () => {
    await importRows([{ stem: 'O **prazo**\nestá ++correto++?', text_format: 'markdown' }]);

    expect(await getSearchPage({ q: 'prazo' })).toEqual({
      questions: [
        {
          id: 'q1',
          subjectId: 's1',
          topicId: 't1',
          boardId: 'b1',
          year: 2024,
          excerpt: 'O prazo está correto?',
        },
      ],
      nextCursor: null,
    });
  });

  it('keeps the leading number of a one-line Markdown stem', async () => {
    await importRows([{ stem: '80. O **prazo**', text_format: 'markdown' }]);

    const { questions } = await getSearchPage({ q: 'prazo' });

    expect(questions).toMatchObject([{ excerpt: '80. O prazo' }]);
  });

  it('starts the excerpt of a long stem near the match', async () => {
    await importRows([{ stem: `${'um '.repeat(100)}prazo final` }]);

    const { questions } = await getSearchPage({ q: 'prazos' });

    expect(questions).toMatchObject([{ excerpt: '…um um um um um um um um prazo final' }]);
  });

  it('continues after the cursor', async () => {
    await importRows(buildNumberedRows(22));
    const firstPage = await getSearchPage({ q: 'questão' });

    const secondPage = await getSearchPage({ q: 'questão', cursor: firstPage.nextCursor ?? '' });

    expect(firstPage.questions).toHaveLength(20);
    expect(secondPage).toMatchObject({ questions: [{ id: 'q2' }, { id: 'q1' }], nextCursor: null });
  });

  it('fills a page from several index segments', async () => {
    await importRows(buildNumberedRows(1));
    await getDatabase()
      .updateTable('content_state')
      .set({ last_question_number: 50_000 })
      .execute();
    await importRows(buildNumberedRows(2));

    expect(await searchIds('questão')).toEqual(['q50001', 'q1']);
  });

  it('refuses an unknown cursor', async () => {
    const response = await sendGet('/questions/search?q=prazo&cursor=q9');

    expect(response.json()).toMatchObject({ code: 'invalid_request' });
  });
});
