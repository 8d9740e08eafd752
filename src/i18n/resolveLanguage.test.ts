import { expect, it } from 'vitest';

import { resolveLanguage } from './resolveLanguage';

it('uses the first supported language of the device', () => {
  expect(resolveLanguage('system', ['es', 'en', 'pt'])).toBe('en');
});

it('falls back to Portuguese when the device has no supported language', () => {
  expect(resolveLanguage('system', ['es'])).toBe('pt-BR');
});

it('prefers the setting to the device language', () => {
  expect(resolveLanguage('pt-BR', ['en'])).toBe('pt-BR');
});
