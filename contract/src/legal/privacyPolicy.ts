import type { LegalTranslations } from './legalDocuments';

export const PRIVACY_POLICY: LegalTranslations = {
  'pt-BR': {
    title: 'Política de privacidade',
    revisionLabel: 'Última atualização: 8 de janeiro de 2027',
    sections: [
      {
        heading: 'Em resumo',
        paragraphs: [
          'O Certame guarda o necessário para você entrar na conta, estudar e continuar de onde parou em qualquer aparelho. Não vendemos seus dados nem os repassamos a anunciantes. O controlador dos dados, nos termos da Lei Geral de Proteção de Dados Pessoais (LGPD, Lei nº 13.709/2018), está identificado no fim desta página.',
        ],
      },
      {
        heading: 'O que guardamos',
        paragraphs: [
          'Conta: seu e-mail, a data do cadastro, o nível de escolaridade do concurso, a meta diária e, se você informar, seu nome e a data da prova.',
          'Estudos: cada resposta (questão, alternativa escolhida, resultado, tempo gasto, data, hora, modo de estudo e se você era Premium), seus simulados, suas anotações e os problemas que você relata nas questões.',
          'Acesso: um registro de cada código enviado e de cada sessão aberta, com horário e número de tentativas. Os códigos e as chaves de sessão ficam guardados apenas como resumos criptográficos.',
          'Assinatura: a loja, o identificador da compra, a situação e a validade do Premium. Os dados do seu cartão ficam com a loja e nunca chegam até nós.',
        ],
      },
      {
        heading: 'O que não guardamos',
        paragraphs: [
          'Não pedimos CPF, documentos, telefone, localização nem contatos. O aplicativo não usa identificador de publicidade nem ferramentas de rastreamento, e os anúncios do plano gratuito divulgam o próprio Certame.',
          'Suas buscas são processadas sem ficar registradas na conta. O endereço IP é usado temporariamente para limitar abusos e não é gravado no nosso banco de dados.',
        ],
      },
      {
        heading: 'Para que usamos',
        paragraphs: [
          'Usamos os dados de conta, estudos e assinatura para prestar o serviço que você contratou: sincronizar seu progresso, montar o caderno de erros, agendar revisões, calcular seu desempenho e liberar o Premium (LGPD, art. 7º, V).',
          'Usamos os registros de acesso e os relatos de problemas com base no legítimo interesse de proteger as contas e corrigir o conteúdo (LGPD, art. 7º, IX).',
        ],
      },
      {
        heading: 'O que fica no seu aparelho',
        paragraphs: [
          'Para funcionar sem internet, o aplicativo mantém no aparelho o conteúdo baixado, uma cópia dos seus dados de estudo e suas preferências. A chave da sessão fica no armazenamento seguro do sistema. Os lembretes são agendados no próprio aparelho.',
          'Ao sair da conta, a cópia dos seus dados de estudo continua no aparelho, sem aparecer para outras contas. O que ainda não foi enviado é enviado quando você entrar de novo.',
        ],
      },
      {
        heading: 'Com quem compartilhamos',
        paragraphs: [
          'Nossos fornecedores de hospedagem e de envio de e-mail tratam os dados em nosso nome. Para confirmar uma assinatura, enviamos o identificador da compra à Apple ou ao Google. Essas empresas podem processar dados fora do Brasil. Fora desses casos, só fornecemos dados por obrigação legal ou ordem judicial.',
          'Outros candidatos não veem suas respostas, suas anotações nem seu desempenho.',
        ],
      },
      {
        heading: 'Por quanto tempo',
        paragraphs: [
          'Os dados ficam guardados enquanto a conta existir. Os registros de códigos de acesso são apagados depois de cerca de um dia, e uma sessão expira após 90 dias sem uso.',
          'Ao excluir a conta, apagamos seus dados do nosso banco na mesma hora. Cópias de segurança feitas antes da exclusão podem conservá-los até serem substituídas.',
          'Por 90 dias após a exclusão, mantemos apenas a data dela e os resumos criptográficos das chaves de sessão, sem ligação com seu e-mail ou seu perfil. Eles servem para avisar seus outros aparelhos de que devem apagar a cópia local.',
        ],
      },
      {
        heading: 'Seus direitos',
        paragraphs: [
          'O art. 18 da LGPD garante a você a confirmação do tratamento, o acesso, a correção e a portabilidade dos seus dados; a anonimização, o bloqueio ou a eliminação de dados desnecessários; a informação sobre compartilhamentos; e a revogação de um consentimento dado.',
          'Você pode corrigir o perfil e excluir a conta na aba Conta. Para os demais pedidos, que são gratuitos, escreva para o contato abaixo. Você também pode se opor a um tratamento irregular e reclamar à ANPD, o órgão federal de proteção de dados.',
        ],
      },
      {
        heading: 'Mudanças nesta política',
        paragraphs: [
          'Quando esta política mudar, publicaremos a nova versão no aplicativo e na web, com a data da alteração.',
        ],
      },
    ],
    contactHeading: 'Responsável pelos seus dados',
  },
  en: {
    title: 'Privacy policy',
    revisionLabel: 'Last updated January 8, 2027',
    sections: [
      {
        heading: 'In short',
        paragraphs: [
          'Certame stores what it takes for you to sign in, study and pick up where you left off on any device. We do not sell your data or pass it to advertisers. The data controller under Brazil’s General Data Protection Law (LGPD, Law 13,709/2018) is named at the end of this page.',
        ],
      },
      {
        heading: 'What we store',
        paragraphs: [
          'Account: your email address, sign-up date, target education level, daily goal and, if you provide them, your name and exam date.',
          'Study: each answer (question, chosen option, result, time spent, date, time, study mode and whether you had Premium), your mock exams, your notes and the problems you report in questions.',
          'Sign-in: a record of each code sent and each session opened, with its time and number of tries. Codes and session keys are stored only as cryptographic hashes.',
          'Subscription: the store, the purchase identifier, and the status and end date of Premium. Your card details stay with the store and never reach us.',
        ],
      },
      {
        heading: 'What we do not store',
        paragraphs: [
          'We do not ask for your taxpayer number, documents, phone number, location or contacts. The app uses no advertising identifier or tracking tools, and the ads on the free plan promote Certame itself.',
          'Your searches are processed without being saved to your account. Your IP address is used temporarily to limit abuse and is not written to our database.',
        ],
      },
      {
        heading: 'Why we use it',
        paragraphs: [
          'We use account, study and subscription data to provide the service you signed up for: syncing your progress, building your error notebook, scheduling reviews, calculating your statistics and unlocking Premium (LGPD, art. 7, V).',
          'We use sign-in records and problem reports on the basis of our legitimate interest in protecting accounts and correcting content (LGPD, art. 7, IX).',
        ],
      },
      {
        heading: 'What stays on your device',
        paragraphs: [
          'To work offline, the app keeps downloaded content, a copy of your study data and your preferences on your device. Your session key is kept in the system’s secure storage. Reminders are scheduled on the device itself.',
          'When you sign out, the copy of your study data stays on the device, hidden from other accounts. Anything not yet sent is sent when you sign in again.',
        ],
      },
      {
        heading: 'Who we share it with',
        paragraphs: [
          'Our hosting and email providers process data on our behalf. To confirm a subscription, we send the purchase identifier to Apple or Google. These companies may process data outside Brazil. Otherwise, we disclose data only when the law or a court order requires it.',
          'Other candidates cannot see your answers, notes or statistics.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data for as long as your account exists. Records of sign-in codes are deleted after about a day, and a session expires after 90 days without use.',
          'When you delete your account, we erase your data from our database immediately. Backups made before the deletion may hold it until they are replaced.',
          'For 90 days after the deletion, we keep only its date and the cryptographic hashes of the session keys, with no link to your email address or profile. They let us tell your other devices to erase their local copy.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'Article 18 of the LGPD entitles you to confirm that we process your data; to access, correct and transfer it; to have unnecessary data anonymized, blocked or erased; to know who it is shared with; and to withdraw any consent you have given.',
          'You can correct your profile and delete your account in the Account tab. For other requests, which are free of charge, write to the contact below. You may also object to unlawful processing and complain to the ANPD, Brazil’s data protection regulator.',
        ],
      },
      {
        heading: 'Changes to this policy',
        paragraphs: [
          'When this policy changes, we will publish the new version in the app and on the web, with the date of the change.',
        ],
      },
    ],
    contactHeading: 'Who is responsible for your data',
  },
};
