import { screen, waitFor } from '@testing-library/react-native';

import { buildQuestion, buildQuestions } from '../builders/contentBuilders';
import { createAppFixture, type AppFixture } from './support/appFixture';
import {
  fillInput,
  openTab,
  pressButton,
  pressRadio,
  waitForTextRemoval,
} from './support/interactions';
import { pressHardwareBack, setAppState } from './support/platformEvents';
import { startPlayer } from './support/playerFixture';
import { answerCorrectly } from './support/playerSteps';

async function openNoteList(): Promise<void> {
  await openTab('Conta');
  await pressButton(/^Minhas anotações/);
}

/** Stores one note per text, on `crase-1` onward with the last as the newest, and opens the list. */
async function startNoteList(texts: string[]): Promise<AppFixture> {
  const fixture = await createAppFixture({ questions: buildQuestions(texts.length) });
  const { notes } = fixture.device.getUserData();
  fixture.server.injectFault({ type: 'unreachable', route: 'PUT /notes/:id' });
  for (const [index, text] of texts.entries()) {
    fixture.clock.advanceTime({ seconds: 1 });
    await notes.saveNote(buildQuestion({ id: `crase-${index + 1}` }), text);
  }
  await fixture.launchApp();
  await openNoteList();
  return fixture;
}

async function typeNewNote(text: string): Promise<AppFixture> {
  const fixture = await startPlayer();
  await answerCorrectly();
  await pressButton('Fazer anotação');
  await fillInput('Sua anotação', text);
  return fixture;
}

async function saveNote(): Promise<void> {
  await pressButton('Salvar');
  await waitForTextRemoval('Salvar');
}

it('reflects adding, editing and deleting a note in the list', async () => {
  await typeNewNote('Não há crase antes de verbo.');
  await saveNote();
  await pressButton('Fechar');
  await openNoteList();
  expect(await screen.findByText('Não há crase antes de verbo.')).toBeOnTheScreen();

  await pressButton('Editar anotação');
  await fillInput('Sua anotação', 'Nem antes de pronome pessoal.');
  await saveNote();
  expect(await screen.findByText('Nem antes de pronome pessoal.')).toBeOnTheScreen();

  await pressButton('Excluir anotação');
  await pressButton('Excluir');
  expect(await screen.findByText('Nenhuma anotação ainda')).toBeOnTheScreen();
});

describe('editor', () => {
  it('says when the text reaches 2,000 characters', async () => {
    await typeNewNote('a'.repeat(2000));

    expect(await screen.findByText('2.000/2.000')).toBeOnTheScreen();
    expect(screen.getByText('Limite de caracteres atingido.')).toBeOnTheScreen();
  });

  it('refuses a blank note', async () => {
    await typeNewNote('  ');

    await pressButton('Salvar');

    expect(await screen.findByText('Escreva algo antes de salvar.')).toBeOnTheScreen();
  });

  it('keeps the text when hardware back is cancelled', async () => {
    await typeNewNote('Rascunho');

    pressHardwareBack();
    await pressButton('Continuar editando');

    expect(screen.getByLabelText('Sua anotação')).toHaveDisplayValue('Rascunho');
  });

  it('leaves without a note when discarding is confirmed', async () => {
    await typeNewNote('Rascunho');

    await pressButton('Fechar');
    await pressButton('Descartar');

    expect(await screen.findByRole('button', { name: 'Fazer anotação' })).toBeOnTheScreen();
  });

  it('keeps the text and shows the cause when the save fails', async () => {
    const { device } = await typeNewNote('Rascunho');
    device.failWrites(/\/notes\//);

    await pressButton('Salvar');

    expect(await screen.findByText(/^O aparelho está sem espaço/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sua anotação')).toHaveDisplayValue('Rascunho');
  });

  it('keeps the text after process death in the background', async () => {
    const { launchApp } = await typeNewNote('Rascunho');

    setAppState('background');
    await screen.findByRole('button', { name: 'Excluir anotação' });
    await launchApp();
    await openNoteList();

    expect(await screen.findByText('Rascunho')).toBeOnTheScreen();
  });

  it('deletes the note being edited', async () => {
    await startNoteList(['Regra antiga']);
    await pressButton('Editar anotação');
    await fillInput('Sua anotação', 'Regra alterada');

    await pressButton('Excluir anotação');
    await pressButton('Excluir');

    expect(await screen.findByText('Nenhuma anotação ainda')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('filters by the search text', async () => {
    await startNoteList(['Exceção à regra', 'Macete do verbo']);

    await fillInput('Buscar nas anotações', 'excecao');

    await waitForTextRemoval('Macete do verbo');
    expect(screen.getByText('Exceção à regra')).toBeOnTheScreen();
  });

  it("returns from a note's question without a summary", async () => {
    await startNoteList(['Macete do verbo']);
    await pressButton('Abrir questão');
    await answerCorrectly();

    await pressButton('Concluir');

    expect(await screen.findByText('Macete do verbo')).toBeOnTheScreen();
  });

  it('mounts and loads only the visible rows of 5,000 notes', async () => {
    const { server } = await startNoteList(Array.from({ length: 5000 }, () => 'Rever a regra'));

    await screen.findByText('Enunciado 5000 de crase.');

    expect(screen.getAllByText('Rever a regra').length).toBeLessThan(25);
    const fetchedHashes = server
      .listRequests('GET /chunks')
      .flatMap(({ query }) => String(query.hashes).split(','));
    // The topic's 10 index chunks, and 1 of its 200 question chunks.
    expect(new Set(fetchedHashes).size).toBe(11);
  });
});

describe('content report', () => {
  async function openReportForm(): Promise<AppFixture> {
    const fixture = await startPlayer();
    await answerCorrectly();
    await pressButton('Reportar problema');
    return fixture;
  }

  it('uploads a report made offline after reconnection', async () => {
    const { server, userId, setAirplaneMode } = await openReportForm();
    setAirplaneMode(true);
    await pressRadio('Gabarito errado');
    await fillInput('Detalhes', 'A banca mudou para C.');
    await pressButton('Enviar');
    await screen.findByText(/quando a conexão voltar/);

    setAirplaneMode(false);

    await waitFor(() =>
      expect(server.progress.listReports(userId)).toMatchObject([
        { questionId: 'crase-1', reason: 'Gabarito errado: A banca mudou para C.' },
      ]),
    );
  });

  it('requires a reason', async () => {
    await openReportForm();

    await pressButton('Enviar');

    expect(await screen.findByText('Escolha um motivo.')).toBeOnTheScreen();
  });

  it('requires details for a reason that is not listed', async () => {
    await openReportForm();
    await pressRadio('Outro problema');

    await pressButton('Enviar');

    expect(await screen.findByText(/^Descreva o problema/)).toBeOnTheScreen();
  });
});
