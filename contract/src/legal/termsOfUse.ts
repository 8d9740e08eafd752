import type { LegalTranslations } from './legalDocuments';

export const TERMS_OF_USE: LegalTranslations = {
  'pt-BR': {
    title: 'Termos de uso',
    revisionLabel: 'Última atualização: 8 de janeiro de 2027',
    sections: [
      {
        heading: 'O serviço',
        paragraphs: [
          'O Certame é um aplicativo de estudo para concursos públicos, com questões, guias, revisões e simulados. Ao criar uma conta, você concorda com estes termos.',
        ],
      },
      {
        heading: 'Aplicativo independente',
        paragraphs: [
          'O Certame não representa nenhum órgão público ou banca examinadora e não tem vínculo com eles. Não faz inscrições, não emite documentos e não presta serviços públicos.',
          'A legislação citada segue o texto oficial publicado, que pode ter mudado desde a data da prova. Editais e gabaritos oficiais devem ser consultados nos sites das bancas.',
        ],
      },
      {
        heading: 'Sua conta',
        paragraphs: [
          'A conta é pessoal, e você entra com um código enviado ao seu e-mail. Mantenha o acesso a esse e-mail e não compartilhe o código. Menores de 18 anos devem usar o aplicativo com a autorização de um responsável.',
          'Você pode excluir a conta a qualquer momento, na aba Conta.',
        ],
      },
      {
        heading: 'Plano gratuito e Premium',
        paragraphs: [
          'O plano gratuito tem anúncios e inclui as questões, o caderno de erros, as anotações, o desempenho, o estudo sem internet e as três primeiras seções de cada guia.',
          'O Premium acrescenta os guias completos, os simulados personalizados e a revisão espaçada, e remove os anúncios. Para manter esses recursos, o aplicativo precisa se conectar à internet pelo menos uma vez a cada 7 dias.',
        ],
      },
      {
        heading: 'Cobrança e cancelamento',
        paragraphs: [
          'A assinatura é cobrada pela App Store ou pelo Google Play, com o preço e o período exibidos antes da compra, e é renovada automaticamente até você cancelar.',
          'Cancele nas configurações de assinaturas da loja, pelo menos 24 horas antes da renovação. O Premium continua até o fim do período pago. Desinstalar o aplicativo ou excluir a conta não cancela a assinatura.',
          'Peça reembolsos à loja. Você mantém o direito de desistir da compra em 7 dias, previsto no art. 49 do Código de Defesa do Consumidor. Cada compra vale para uma conta do Certame por vez.',
        ],
      },
      {
        heading: 'Uso do conteúdo',
        paragraphs: [
          'O conteúdo se destina ao seu estudo pessoal. Não é permitido revendê-lo, copiá-lo em massa, contornar os limites do plano ou prejudicar o funcionamento do serviço. Quem fizer isso pode ter a conta encerrada.',
          'Os direitos sobre as questões de provas pertencem aos seus titulares. Suas anotações continuam sendo suas.',
        ],
      },
      {
        heading: 'Correções e disponibilidade',
        paragraphs: [
          'Questões, gabaritos e comentários podem conter erros. Se encontrar um, avise pela própria questão. Podemos corrigir, anular ou remover questões, e seu desempenho acompanha as correções.',
          'O serviço pode ficar indisponível por manutenção ou falha. Estudar com o Certame não garante aprovação, e o conteúdo não é orientação jurídica.',
        ],
      },
      {
        heading: 'Lei aplicável e mudanças',
        paragraphs: [
          'Estes termos seguem a lei brasileira e não limitam seus direitos de consumidor, inclusive o de recorrer ao foro do seu domicílio. Quando mudarem, publicaremos a nova versão no aplicativo e na web, com a data da alteração.',
        ],
      },
    ],
    contactHeading: 'Quem oferece o Certame',
  },
  en: {
    title: 'Terms of use',
    revisionLabel: 'Last updated January 8, 2027',
    sections: [
      {
        heading: 'The service',
        paragraphs: [
          'Certame is a study app for Brazilian public service exams, with questions, guides, reviews and mock exams. By creating an account, you agree to these terms.',
        ],
      },
      {
        heading: 'An independent app',
        paragraphs: [
          'Certame does not represent, and is not affiliated with, any government body or exam board. It does not register you for exams, issue documents or provide public services.',
          'Cited legislation follows the official published text, which may have changed since the exam was held. For official notices and answer keys, see the exam boards’ own sites.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'Your account is personal, and you sign in with a code sent to your email address. Keep access to that address and do not share the code. Anyone under 18 needs permission from a parent or guardian to use the app.',
          'You can delete your account at any time in the Account tab.',
        ],
      },
      {
        heading: 'Free plan and Premium',
        paragraphs: [
          'The free plan shows ads and includes the questions, the error notebook, notes, statistics, offline study and the first three sections of each guide.',
          'Premium adds full guides, personalized mock exams and spaced repetition, and removes ads. To keep these features, the app needs to go online at least once every 7 days.',
        ],
      },
      {
        heading: 'Billing and cancellation',
        paragraphs: [
          'Subscriptions are billed by the App Store or Google Play, at the price and period shown before you buy, and renew automatically until you cancel.',
          'Cancel in the store’s subscription settings at least 24 hours before renewal. Premium continues until the end of the paid period. Uninstalling the app or deleting your account does not cancel a subscription.',
          'Request refunds from the store. You keep the right to withdraw from a purchase within 7 days, under article 49 of Brazil’s Consumer Protection Code. Each purchase applies to one Certame account at a time.',
        ],
      },
      {
        heading: 'Using the content',
        paragraphs: [
          'The content is for your personal study. You may not resell it, copy it in bulk, get around the limits of your plan or disrupt the service. Doing so may lead to your account being closed.',
          'Rights in past exam questions belong to their owners. Your notes remain yours.',
        ],
      },
      {
        heading: 'Corrections and availability',
        paragraphs: [
          'Questions, answer keys and commentary may contain mistakes. If you find one, report it from the question. We may correct, annul or remove questions, and your statistics follow the corrections.',
          'The service may be unavailable during maintenance or an outage. Studying with Certame does not guarantee that you will pass, and the content is not legal advice.',
        ],
      },
      {
        heading: 'Governing law and changes',
        paragraphs: [
          'These terms are governed by Brazilian law and do not limit your consumer rights, including the right to go to court where you live. When they change, we will publish the new version in the app and on the web, with the date of the change.',
        ],
      },
    ],
    contactHeading: 'Who provides Certame',
  },
};
