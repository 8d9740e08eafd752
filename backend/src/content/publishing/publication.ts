import type { Database } from '../../database/createDatabase';
import type { LexemeCache } from '../search/lexemeCache';
import type { Taxonomy } from '../taxonomy';
import type { ChunkAllocator } from './chunkAllocator';

/** `fraction` runs from 0 to 1 within each stage. */
export type ProgressListener = (stage: string, fraction: number) => void;

/** The state of one publishing transaction. What is marked stale is rebuilt before the commit. */
export type Publication = {
  database: Database;
  revision: number;
  publishedAt: Date;
  lastQuestionNumber: number;
  taxonomy: Taxonomy;
  chunkAllocator: ChunkAllocator;
  lexemeCache: LexemeCache;
  staleChunkNumbersByTopicId: Map<string, Set<number>>;
  staleSubjectIds: Set<string>;
};

export type PublicationOptions = { dryRun?: boolean; onProgress?: ProgressListener };

export type ImportCounts = { addedCount: number; changedCount: number; unchangedCount: number };

export type UpdatedSubject = { name: string; version: number };
