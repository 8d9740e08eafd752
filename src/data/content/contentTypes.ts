import type { StoreApi } from 'zustand/vanilla';

import type {
  Catalog,
  FigureChunk,
  GuideOutline,
  GuideSectionChunk,
  Question,
  QuestionReference,
  SearchPage,
  SearchQuery,
} from '@certame/contract';

import type { QuestionIndex } from '../../domain/content/questionIndex';
import type { AppErrorCode } from '../../lib/appError';

export type InstalledPack = {
  version: number;
  sizeBytes: number;
  questionCount: number;
  syncedAt: string;
  hasPremiumChunks: boolean;
};

export type DownloadProgress = { storedBytes: number; totalBytes: number };

export type SubjectDownload = {
  /** The version that works offline. Null until the first download completes. */
  pack: InstalledPack | null;
  /** Null unless a download or an update is running. */
  progress: DownloadProgress | null;
  /** Why the last download or update failed. */
  errorCode: AppErrorCode | null;
};

export type ContentState = {
  /** Null until the first successful refresh on this device. */
  catalog: Catalog | null;
  /** By subject id. */
  downloads: Record<string, SubjectDownload>;
  /** Increments when a subject's content is replaced, so earlier load results may be stale. */
  revision: number;
};

/**
 * The question bank on the device. Every `load` function reads local storage first, and rejects
 * with a connection error when the content is not stored and the API is unreachable.
 */
export type ContentRepository = {
  state: StoreApi<ContentState>;
  refreshCatalog: () => Promise<void>;
  /**
   * Refreshes the catalog, then updates changed subjects and resumes interrupted downloads.
   * Tries every subject before it rejects with the first failure.
   */
  syncContent: () => Promise<void>;

  /**
   * Resolves when the first try ends. It never rejects: a failure sets `errorCode` in `state`, and
   * a connection failure is retried with backoff.
   */
  startDownload: (subjectId: string) => Promise<void>;
  /** Discards a first download. A cancelled update keeps the installed version. */
  cancelDownload: (subjectId: string) => Promise<void>;
  removeDownload: (subjectId: string) => Promise<void>;
  /** True takes effect on downloads at the next `syncContent`; false deletes premium chunks. */
  setPremiumAccess: (isPremium: boolean) => Promise<void>;

  /** Loads every topic when `topicIds` is absent or empty. */
  loadIndex: (subjectId: string, topicIds?: string[]) => Promise<QuestionIndex>;
  /** Resolves to null when the question is no longer in its subject and is not pinned. */
  loadQuestion: (reference: QuestionReference) => Promise<Question | null>;
  loadFigure: (hash: string) => Promise<FigureChunk>;
  loadGuideOutline: (subjectId: string, topicId: string) => Promise<GuideOutline | null>;
  /** Rejects with `premium_required` for a premium section without premium access. */
  loadGuideSection: (
    subjectId: string,
    topicId: string,
    sectionOrder: number,
  ) => Promise<GuideSectionChunk | null>;
  /** Needs a connection. */
  searchQuestions: (query: SearchQuery, signal?: AbortSignal) => Promise<SearchPage>;

  /**
   * Keeps the questions and their figures loadable offline until `unpinQuestions(ownerId)`.
   * Replaces the owner's previous pins and skips removed questions.
   */
  pinQuestions: (ownerId: string, references: QuestionReference[]) => Promise<void>;
  unpinQuestions: (ownerId: string) => Promise<void>;

  /** Aborts work in flight. Later writes are refused, so call `setPremiumAccess(false)` first. */
  closeRepository: () => Promise<void>;
};
