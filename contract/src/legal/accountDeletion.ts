import type { LegalTranslations } from './legalDocuments';

export const ACCOUNT_DELETION_INSTRUCTIONS: LegalTranslations = {
  'pt-BR': {
    title: 'Como excluir sua conta',
    revisionLabel: 'Última atualização: 8 de janeiro de 2027',
    sections: [
      {
        heading: 'Pelo aplicativo',
        paragraphs: [
          'Com o aparelho conectado à internet, abra a aba Conta do Certame, toque em “Excluir conta” e confirme. A exclusão é imediata e não pode ser desfeita.',
        ],
      },
      {
        heading: 'Sem o aplicativo',
        paragraphs: [
          'Escreva para o contato abaixo a partir do e-mail da sua conta, com o assunto “Excluir minha conta do Certame”. Responderemos a esse endereço para confirmar que o pedido é seu e, depois, para avisar que a conta foi excluída. Nunca pedimos seu código de acesso.',
        ],
      },
      {
        heading: 'O que é apagado',
        paragraphs: [
          'Apagamos seu e-mail, seu perfil, suas respostas, suas anotações, seus simulados, seus relatos de problemas e o registro do Premium. Com isso, também deixam de existir o caderno de erros, as revisões e o desempenho. Todos os aparelhos são desconectados.',
          'O aparelho em que você exclui a conta apaga a cópia local dos seus dados. Os outros em que a conta está aberta fazem o mesmo se você usar o aplicativo com internet em até 90 dias. Nos demais casos, desinstale o aplicativo para removê-la. Cópias de segurança feitas antes da exclusão podem conservar seus dados até serem substituídas.',
        ],
      },
      {
        heading: 'Se você assina o Premium',
        paragraphs: [
          'Excluir a conta não interrompe a cobrança. Cancele antes a assinatura na App Store ou no Google Play. Se ela continuar ativa, você poderá restaurá-la em uma nova conta.',
        ],
      },
    ],
    contactHeading: 'Para onde enviar o pedido',
  },
  en: {
    title: 'How to delete your account',
    revisionLabel: 'Last updated January 8, 2027',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'With your device online, open Certame’s Account tab, tap “Delete account” and confirm. Deletion is immediate and cannot be undone.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Write to the contact below from your account’s email address, with the subject “Delete my Certame account”. We will reply to that address to confirm that the request is yours, and again once the account is deleted. We never ask for your sign-in code.',
        ],
      },
      {
        heading: 'What is deleted',
        paragraphs: [
          'We delete your email address, profile, answers, notes, mock exams, problem reports and Premium record. Your error notebook, reviews and statistics go with them. Every device is signed out.',
          'The device on which you delete the account erases its local copy of your data. Other signed-in devices do the same if you open the app online within 90 days. Otherwise, uninstall the app to remove it. Backups made before the deletion may hold your data until they are replaced.',
        ],
      },
      {
        heading: 'If you subscribe to Premium',
        paragraphs: [
          'Deleting your account does not stop billing. Cancel your subscription in the App Store or Google Play first. If it stays active, you can restore it into a new account.',
        ],
      },
    ],
    contactHeading: 'Where to send your request',
  },
};
