import { normalizeName, type SubjectIconName } from '@certame/contract';

/** The first matching pattern wins, so specific ones precede general ones. */
const ICON_PATTERNS: [SubjectIconName, RegExp][] = [
  ['gavel', /penal|processual|processo civil/],
  ['government', /constitu|politicas publicas|controle externo/],
  ['law', /direito|legisla|\bnormas\b|regimento|licitac|\betica\b/],
  ['logic', /\blogic|raciocinio/],
  ['calculator', /matematica|estatistica/],
  ['computer', /informatica|informacao|computa|digital|\bdados\b|software/],
  ['language', /lingua|portugues|ingles|espanhol|redacao|literatura/],
  ['finance', /contab|financ|econom|orcament|bancari|auditoria/],
  ['management', /administra|gestao|organizac|arquiv|vendas/],
  ['health', /saude|medicina|enfermagem|farmac|odonto|nutricao/],
  ['science', /fisica|quimica|biologia|ciencias|engenharia/],
  ['security', /seguranca|crimin|policia/],
  ['globe', /geografia|historia|atualidades|conhecimentos gerais/],
];

export function suggestSubjectIcon(subjectName: string): SubjectIconName {
  const normalizedName = normalizeName(subjectName);
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(normalizedName))?.[0] ?? 'book';
}
