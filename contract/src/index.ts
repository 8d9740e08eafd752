export * from './enums';
export * from './errorCodes';
export * from './legal/legalDocuments';
export * from './groupItems';
export * from './limits';
export * from './mockExamRules';
export * from './noteId';
export * from './normalizeName';
export * from './chunkFormats';
// Types only: the schemas themselves would add TypeBox to the app bundle.
export type * from './schemas';
