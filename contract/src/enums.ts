export const EDUCATION_LEVELS = ['elementary', 'middle', 'higher'] as const;
export const QUESTION_TYPES = ['multiple', 'trueFalse'] as const;
export const QUESTION_STATUSES = ['active', 'annulled', 'removed'] as const;

/** A `trueFalse` question uses C (Certo) and E (Errado). */
export const OPTION_KEYS = ['A', 'B', 'C', 'D', 'E'] as const;
export const TEXT_FORMATS = ['plain', 'markdown'] as const;
export const ATTEMPT_CONTEXTS = ['practice', 'mock', 'review', 'guide'] as const;
export const GUIDE_SECTION_KINDS = ['theory', 'quickCheck', 'exercises'] as const;
export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export const LANGUAGES = ['pt-BR', 'en'] as const;
export const SUBJECT_ICONS = [
  'book',
  'language',
  'calculator',
  'logic',
  'computer',
  'government',
  'law',
  'gavel',
  'management',
  'finance',
  'globe',
  'health',
  'science',
  'security',
] as const;

export type EducationLevel = (typeof EDUCATION_LEVELS)[number];
export type QuestionType = (typeof QUESTION_TYPES)[number];
export type QuestionStatus = (typeof QUESTION_STATUSES)[number];
export type OptionKey = (typeof OPTION_KEYS)[number];
export type TextFormat = (typeof TEXT_FORMATS)[number];
export type AttemptContext = (typeof ATTEMPT_CONTEXTS)[number];
export type GuideSectionKind = (typeof GUIDE_SECTION_KINDS)[number];
export type StoreName = (typeof STORE_NAMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type SubjectIconName = (typeof SUBJECT_ICONS)[number];
