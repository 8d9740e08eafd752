import { SIGN_IN_CODE_TTL_MINUTES, type Language } from '@certame/contract';

import type { MailContent } from './mailer';

const TEXTS_BY_LANGUAGE = {
  'pt-BR': {
    subjectSuffix: 'é o seu código de acesso ao Certame',
    instruction: 'Digite este código no aplicativo para entrar na sua conta:',
    validity: `Ele vale por ${SIGN_IN_CODE_TTL_MINUTES} minutos e só pode ser usado uma vez. Não o compartilhe: nunca pedimos esse código por telefone ou mensagem.`,
    closing: 'Bons estudos!',
    footer: 'Não pediu este código? Pode ignorar este e-mail. Sem ele, ninguém entra na sua conta.',
  },
  en: {
    subjectSuffix: 'is your Certame sign-in code',
    instruction: 'Enter this code in the app to sign in:',
    validity: `It is valid for ${SIGN_IN_CODE_TTL_MINUTES} minutes and works only once. Keep it to yourself: we never ask for it by phone or message.`,
    closing: 'Good luck with your studies!',
    footer: 'Didn’t ask for this code? You can ignore this e-mail. Nobody can sign in without it.',
  },
};

export function buildSignInEmail(code: string, language: Language): MailContent {
  const { subjectSuffix, instruction, validity, closing, footer } = TEXTS_BY_LANGUAGE[language];
  return {
    // The code comes first, so that it is readable in a notification.
    subject: `${code} ${subjectSuffix}`,
    text: [instruction, code, validity, closing, footer].join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Certame</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#f4f5f7;color:#1a1d23;font:16px/1.5 Helvetica,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:28px 24px;border-radius:12px;background:#ffffff">
      <h1 style="margin:0 0 16px;font-size:22px">Certame</h1>
      <p>${instruction}</p>
      <p style="padding:16px;border-radius:8px;background:#f4f5f7;font-size:32px;font-weight:bold;letter-spacing:6px;text-align:center">${code}</p>
      <p>${validity}</p>
      <p>${closing}</p>
      <p style="margin:24px 0 0;color:#565d6b;font-size:14px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
