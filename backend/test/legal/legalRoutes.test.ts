import fastify from 'fastify';
import { expect, it } from 'vitest';

import { legalRoutes } from '../../src/legal/legalRoutes';

const OPERATOR = { name: 'Editora Exemplo', email: 'contato@example.com' };

function getPage(url: string, operator = OPERATOR) {
  return fastify().register(legalRoutes, { operator }).inject(url);
}

it.each([
  ['/legal/privacy', 'Política de privacidade'],
  ['/legal/terms', 'Termos de uso'],
  ['/legal/account-deletion', 'Como excluir sua conta'],
  ['/legal/privacy?lang=en', 'Privacy policy'],
  ['/legal/terms?lang=en', 'Terms of use'],
  ['/legal/account-deletion?lang=en', 'How to delete your account'],
])('serves %s with the title "%s"', async (url, title) => {
  expect((await getPage(url)).body).toContain(`<h1>${title}</h1>`);
});

it('serves a page as UTF-8 HTML', async () => {
  const response = await getPage('/legal/terms');

  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
});

it('falls back to pt-BR for an unsupported language', async () => {
  expect((await getPage('/legal/terms?lang=fr')).body).toContain('<html lang="pt-BR">');
});

it("links to the operator's address", async () => {
  expect((await getPage('/legal/account-deletion')).body).toContain(
    'href="mailto:contato@example.com"',
  );
});

it("escapes HTML in the operator's name", async () => {
  const response = await getPage('/legal/privacy', { ...OPERATOR, name: 'Silva & <Filhos>' });

  expect(response.body).toContain('<p>Silva &amp; &lt;Filhos&gt;</p>');
});

it("returns the operator's contact as JSON", async () => {
  expect((await getPage('/legal/operator')).json()).toEqual({
    name: 'Editora Exemplo',
    email: 'contato@example.com',
  });
});
