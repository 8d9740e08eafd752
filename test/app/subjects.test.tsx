import { fireEvent, screen } from '@testing-library/react-native';

import { buildGuide, buildQuestions } from '../builders/contentBuilders';
import type { Fault } from '../server/faultInjector';
import { createAppFixture, startApp } from './support/appFixture';
import { fillInput, openTab, pressButton, waitForTextRemoval } from './support/interactions';
import { answerCorrectly, answerQuestion } from './support/playerSteps';
import { refreshScreen } from './support/studySteps';
import { openTopics, startPractice } from './support/subjectSteps';

async function searchSubjects(text: string) {
  await openTab('Matérias');
  await fillInput('Buscar matéria ou assunto', text);
}

async function searchQuestions(text: string) {
  await searchSubjects(text);
  await pressButton(`Buscar “${text}” nas questões`);
}

/** Opens Subjects on a device whose first catalog request has `fault`. */
async function openSubjectsWithoutCatalog(fault: Fault) {
  const app = await createAppFixture({ isSignedIn: false });
  await app.device.storeCredentials(
    app.server.accounts.createAccount({ email: 'bia@example.com' }),
  );
  const injectedFault = app.server.injectFault({ ...fault, route: 'GET /subjects' });
  await app.launchApp();
  await openTab('Matérias');
  return { server: app.server, fault: injectedFault };
}

describe('subject list', () => {
  it('shows the question and topic counts of a subject', async () => {
    await startApp();

    await openTab('Matérias');

    expect(await screen.findByText('3 questões · 1 assunto')).toBeOnTheScreen();
  });

  it('shows a newly published subject after a pull to refresh', async () => {
    const { server } = await startApp();
    await openTab('Matérias');
    await screen.findByText('Língua Portuguesa');
    server.content.publishSubject({ id: 'etica', name: 'Ética', topicNames: {} });
    server.content.publishQuestions(buildQuestions(2, { subjectId: 'etica', topicId: 'conduta' }));

    refreshScreen();

    expect(await screen.findByText('Ética')).toBeOnTheScreen();
  });

  it('explains an empty question bank', async () => {
    await startApp({ questions: [] });

    await openTab('Matérias');

    expect(await screen.findByText('Ainda não há matérias')).toBeOnTheScreen();
  });

  it('shows a loading state until the first catalog arrives', async () => {
    const { fault } = await openSubjectsWithoutCatalog({ type: 'holdResponse' });
    await screen.findByText('Buscando as matérias…');

    fault.removeFault();

    expect(await screen.findByText('Língua Portuguesa')).toBeOnTheScreen();
  });

  it('asks for a connection when the first catalog request cannot connect', async () => {
    await openSubjectsWithoutCatalog({ type: 'unreachable' });

    expect(await screen.findByText(/^Conecte-se uma vez/)).toBeOnTheScreen();
  });

  it('shows the loading state during a retry after a connection failure', async () => {
    const { server, fault } = await openSubjectsWithoutCatalog({ type: 'unreachable' });
    await screen.findByText(/^Conecte-se uma vez/);
    fault.removeFault();
    server.injectFault({ type: 'hang' });

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Buscando as matérias…')).toBeOnTheScreen();
  });

  it('loads the catalog on a retry after a server error', async () => {
    const { fault } = await openSubjectsWithoutCatalog({
      type: 'apiError',
      code: 'internal_error',
    });
    await screen.findByText(/^Tivemos um problema do nosso lado/);
    fault.removeFault();

    await pressButton('Tentar de novo');

    expect(await screen.findByText('Língua Portuguesa')).toBeOnTheScreen();
  });
});

describe('catalog search', () => {
  it('ignores case and accents', async () => {
    await startApp({
      questions: [
        ...buildQuestions(1),
        ...buildQuestions(1, { subjectId: 'etica', topicId: 'conduta' }),
      ],
    });

    await searchSubjects('LINGUA');

    await screen.findByText('Buscar “LINGUA” nas questões');
    await waitForTextRemoval('etica');
    expect(await screen.findByText('Língua Portuguesa')).toBeOnTheScreen();
  });

  it('finds a topic in airplane mode', async () => {
    const app = await startApp();
    app.setAirplaneMode(true);

    await searchSubjects('cras');

    expect(await screen.findByRole('button', { name: 'Praticar: Crase' })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await startApp();

    await searchSubjects('astronomia');

    expect(await screen.findByText('Nenhuma matéria ou assunto')).toBeOnTheScreen();
  });
});

describe('question search', () => {
  it('opens a result in the player, followed by the later results', async () => {
    await startApp();
    await searchQuestions('enunciado');

    await pressButton('Enunciado 2 de crase.');

    expect(await screen.findByText('Questão 1 de 2')).toBeOnTheScreen();
    expect(await screen.findByTestId('stem-crase-2')).toBeOnTheScreen();
  });

  it('keeps the results when the next page fails, and loads that page on a retry', async () => {
    const { server } = await startApp({ questions: buildQuestions(25) });
    const fault = server.injectFault({
      type: 'unreachable',
      route: 'GET /questions/search',
      skipCount: 1,
    });
    await searchQuestions('enunciado');
    await pressButton('Mostrar mais');
    await screen.findByText(/^Não foi possível conectar/);
    fault.removeFault();

    await pressButton('Mostrar mais');

    await waitForTextRemoval('Mostrar mais');
    fireEvent.press(screen.getAllByRole('button', { name: /^Enunciado/ })[0]);
    expect(await screen.findByText('Questão 1 de 25')).toBeOnTheScreen();
  });

  it('says when no question matches', async () => {
    await startApp();

    await searchQuestions('astronomia');

    expect(await screen.findByText('Nenhuma questão encontrada')).toBeOnTheScreen();
  });

  it('asks for more letters instead of sending a short query', async () => {
    const { server } = await startApp();
    await searchQuestions('enunciado');
    await screen.findByText('Enunciado 1 de crase.');

    await fillInput('Palavras do enunciado', 'en');

    expect(await screen.findByText(/^Digite pelo menos 3 letras/)).toBeOnTheScreen();
    expect(server.listRequests('GET /questions/search')).toHaveLength(1);
  });

  it('says that it needs a connection in airplane mode', async () => {
    const app = await startApp();
    app.setAirplaneMode(true);

    await searchQuestions('enunciado');

    expect(await screen.findByText(/^A busca nas questões precisa de internet/)).toBeOnTheScreen();
  });

  it('shows the message of a refused request', async () => {
    const { server } = await startApp();
    server.injectFault({ type: 'apiError', code: 'rate_limited', route: 'GET /questions/search' });

    await searchQuestions('enunciado');

    expect(await screen.findByText(/^Muitas tentativas seguidas/)).toBeOnTheScreen();
  });
});

describe('topic list', () => {
  it('offers a guide only for a topic that has one', async () => {
    const app = await createAppFixture({
      questions: [...buildQuestions(1), ...buildQuestions(1, { topicId: 'verbos' })],
    });
    app.server.content.publishGuide(buildGuide({ topicId: 'crase' }));
    await app.launchApp();

    await openTopics();

    expect(await screen.findByRole('button', { name: /^Guia: / })).toHaveAccessibleName(
      'Guia: Crase',
    );
  });

  it('shows the answered count when the player closes', async () => {
    await startApp();
    await startPractice();
    await answerCorrectly();

    await pressButton('Fechar');

    expect(await screen.findByText('1 de 3 respondidas')).toBeOnTheScreen();
  });

  it('shows the accuracy after five answers', async () => {
    await startApp({ questions: buildQuestions(6) });
    await startPractice();
    for (const key of ['A', 'A', 'A', 'A', 'B'] as const) {
      await answerQuestion(key);
      await pressButton('Próxima');
    }

    await pressButton('Fechar');

    expect(await screen.findByLabelText('Acertos: 80%')).toBeOnTheScreen();
  });
});
