import type { Language } from '../enums';
import { ACCOUNT_DELETION_INSTRUCTIONS } from './accountDeletion';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';

export const LEGAL_DOCUMENT_IDS = ['privacy', 'terms', 'account-deletion'] as const;

export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];
export type LegalSection = { heading: string; paragraphs: string[] };

/** Plain text, rendered by both the app and the backend's public pages. */
export type LegalDocument = {
  title: string;
  /** A line with the date of the last revision. */
  revisionLabel: string;
  sections: LegalSection[];
  /** Heads the closing block with the operator's name and address, which are configuration. */
  contactHeading: string;
};

export type LegalTranslations = Record<Language, LegalDocument>;

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalTranslations> = {
  privacy: PRIVACY_POLICY,
  terms: TERMS_OF_USE,
  'account-deletion': ACCOUNT_DELETION_INSTRUCTIONS,
};
