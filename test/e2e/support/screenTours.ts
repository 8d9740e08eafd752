import { PREMIUM_LOGIN } from '../../../dev/server/testLogins';
import type { BrowserDevice } from './browserDevice';
import { answerWrongly } from './playerSteps';
import type { Backend } from './startBackend';
import { downloadSubject, openSubject } from './subjectSteps';

/** Uses the app and calls `visitScreen` on each screen that it reaches, once that has loaded. */
export type ScreenTour = (
  device: BrowserDevice,
  backend: Backend,
  visitScreen: (screenName: string, expectedText: string | RegExp) => Promise<void>,
) => Promise<void>;

const tourSignIn: ScreenTour = async ({ page, pressButton }, backend, visitScreen) => {
  await visitScreen('introduction', 'Entrar com e-mail');
  await page.getByRole('link', { name: 'Privacidade' }).click();
  await visitScreen('privacy', 'Política de privacidade');
  await pressButton('Voltar');
  await pressButton('Entrar com e-mail');
  await page.getByRole('textbox').fill('ana@example.com');
  await visitScreen('email', 'Enviar código');
  await pressButton('Enviar código');
  await visitScreen('code', 'Código de acesso');
  await page.getByRole('textbox').fill(backend.inbox.getLatestCode('ana@example.com'));
  await visitScreen('profile-setup', 'Meta diária');
};

const tourFreeAccount: ScreenTour = async (device, backend, visitScreen) => {
  const { pressButton, openTab } = device;
  await device.signIn(await backend.createAccount());
  await visitScreen('home-empty', 'Espaço publicitário');
  await pressButton('Caderno de erros');
  await visitScreen('notebook-empty', 'Caderno de erros');
  await pressButton('Voltar');
  await openTab('Desempenho');
  await visitScreen('statistics-empty', /primeira questão/);
  await openTab('Simulados');
  await visitScreen('exams-empty', 'Treine como no dia da prova');
  await pressButton('Novo simulado');
  await visitScreen('paywall', 'Assinar');
  await pressButton('Fechar');
  await openSubject(device, 'Direito Administrativo');
  await pressButton('Guia: Princípios');
  await visitScreen('guide', 'Próxima seção');
  await pressButton('Próxima seção');
  await visitScreen('guide-question', 'Confirmar');
};

const tourProgress: ScreenTour = async (device, _backend, visitScreen) => {
  const { pressButton, openTab } = device;
  await device.signIn(PREMIUM_LOGIN);
  await visitScreen('home', 'Onde focar');
  await pressButton(/revisões para hoje/);
  await visitScreen('review-queue', /^Revisar \d+ questões$/);
  await pressButton('Voltar');
  await pressButton('Caderno de erros');
  await visitScreen('notebook', /^Revisar \d+ questões$/);
  await pressButton('Voltar');
  await openTab('Desempenho');
  await visitScreen('statistics', 'Por matéria');
  await openTab('Simulados');
  await visitScreen('exams', 'Anteriores');
  await device
    .getButton(/de acertos/)
    .first()
    .click();
  await visitScreen('exam-results', 'Por matéria');
  await pressButton(/^Revisar \d+ questões$/);
  await visitScreen('exam-review', 'Comentário');
};

const tourQuestionBank: ScreenTour = async (device, _backend, visitScreen) => {
  const { page, pressButton } = device;
  await device.signIn(PREMIUM_LOGIN);
  await downloadSubject(device, 'Direito Administrativo');
  await pressButton('Limpar busca');
  await visitScreen('subjects', 'Direito Constitucional');
  await pressButton('Downloads');
  await visitScreen('downloads', 'Sincronizar agora');
  await pressButton('Voltar');
  await page.getByRole('textbox').fill('licitação');
  await pressButton('Buscar “licitação” nas questões');
  await visitScreen('search', /Licitações/);
  await pressButton('Voltar');
  await openSubject(device, 'Direito Administrativo');
  await visitScreen('topics', 'Praticar a matéria toda');
  await pressButton('Praticar: Princípios');
  await visitScreen('filters', /com estes filtros/);
};

const tourPlayer: ScreenTour = async (device, backend, visitScreen) => {
  const { page, pressButton, openTab } = device;
  await device.signIn(await backend.createAccount());
  await openTab('Matérias');
  await page.getByRole('textbox').fill('juros compostos');
  await pressButton('Buscar “juros compostos” nas questões');
  await device
    .getButton(/Matemática/)
    .first()
    .click();
  await visitScreen('question', 'Confirmar');
  await answerWrongly(device, backend);
  await visitScreen('answer', 'Comentário');
  await pressButton('Fazer anotação');
  await visitScreen('note-editor', 'Salvar');
  await pressButton('Fechar');
  await pressButton(/problema/);
  await visitScreen('report', /^Enviar/);
};

const tourMockExam: ScreenTour = async (device, backend, visitScreen) => {
  const { page, pressButton } = device;
  await device.signIn(await backend.createAccount({ isPremium: true }));
  await pressButton('Simulado');
  await page.getByLabel(/^Matérias: /).click();
  await page.getByRole('dialog').getByLabel('Direito Constitucional', { exact: true }).click();
  await page.keyboard.press('Escape');
  await visitScreen('exam-builder', 'Começar simulado');
  await pressButton('Começar simulado');
  await page.getByRole('radio').first().click();
  await pressButton('Marcar para rever');
  await visitScreen('exam-question', 'Próxima');
  await pressButton('Cartão-resposta');
  await visitScreen('answer-sheet', 'Entregar prova');
  await pressButton('Entregar prova');
  await visitScreen('exam-submission', 'Entregar agora');
};

const tourAccount: ScreenTour = async (device, _backend, visitScreen) => {
  await device.signIn(PREMIUM_LOGIN);
  await device.openTab('Conta');
  await visitScreen('account', 'Excluir conta');
  const rows = [
    { screenName: 'profile', rowName: /Marina/, expectedText: 'Meta diária' },
    { screenName: 'notes', rowName: /Minhas anotações/, expectedText: '4 anotações' },
    { screenName: 'subscription', rowName: /Assinatura/, expectedText: 'Restaurar compra' },
    { screenName: 'appearance', rowName: /Aparência/, expectedText: 'Tema' },
    { screenName: 'sources', rowName: /Fontes/, expectedText: /Constituição/ },
    { screenName: 'deletion', rowName: /Excluir conta/, expectedText: 'Excluir minha conta' },
  ];
  for (const { screenName, rowName, expectedText } of rows) {
    await device.pressButton(rowName);
    await visitScreen(screenName, expectedText);
    await device.pressButton('Voltar');
  }
};

const tourOffline: ScreenTour = async (device, backend, visitScreen) => {
  const { pressButton } = device;
  await device.signIn(await backend.createAccount());
  await openSubject(device, 'Direito Administrativo');
  await device.setAirplaneMode(true);
  await pressButton('Guia: Princípios');
  await visitScreen('guide-offline', 'Tentar de novo');
  await pressButton('Voltar');
  await visitScreen('topics-offline', 'Praticar a matéria toda');
  await pressButton('Praticar a matéria toda');
  await visitScreen('filters-offline', 'Tentar de novo');
  await pressButton('Fechar');
  await pressButton('Voltar');
  await pressButton('Downloads');
  await visitScreen('downloads-offline', 'Você está sem internet');
};

export const SCREEN_TOURS = {
  'sign-in': tourSignIn,
  'free account': tourFreeAccount,
  progress: tourProgress,
  'question bank': tourQuestionBank,
  player: tourPlayer,
  'mock exam': tourMockExam,
  account: tourAccount,
  offline: tourOffline,
};
