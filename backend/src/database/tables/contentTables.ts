import type {
  EducationLevel,
  GuideSectionKind,
  OptionKey,
  QuestionStatus,
  QuestionType,
  SubjectIconName,
  TextFormat,
  Topic,
} from '@certame/contract';
import type { Generated, JSONColumnType } from 'kysely';

export type QuestionRecord = {
  id: string;
  /** Position in publication order. `id` is this number after the letter q. */
  number: number;
  subject_id: string;
  topic_id: string;
  board_id: string;
  /** The `id` column of the operator's spreadsheet. */
  operator_id: string | null;
  year: number;
  exam_name: string;
  level: EducationLevel;
  type: QuestionType;
  passage: string | null;
  stem: string;
  /** Option texts from A onward. */
  options: string[];
  answer_key: OptionKey | null;
  status: QuestionStatus;
  commentary: string | null;
  legal_ref: string | null;
  source_url: string | null;
  text_format: TextFormat;
  /** Hash of the board, year and exam name. */
  exam_hash: string;
  /** Hash of the exam, passage, stem and options. */
  text_hash: string;
  /** Null when `status` is `removed`. */
  chunk_number: number | null;
  updated_at: Date;
  /** The content revision that last changed the status, key, subject, topic or board. */
  change_revision: number | null;
};

export type GuideSectionRecord = {
  kind: GuideSectionKind;
  title: string;
  body: string;
  questionIds: string[];
};

type RenamableTable = {
  id: string;
  name: string;
  /** Imports still accept these names, so a file written before a rename matches. */
  former_names: Generated<string[]>;
  sort_order: number;
};

/** A JSON response body, serialized and gzipped at publication. */
type DocumentTable = { body: Buffer; etag: string };

export type TopicChunkRecord = {
  topic_id: string;
  kind: 'question' | 'index';
  number: number;
  hash: string;
  size: number;
  question_count: number;
  figure_hashes: string[];
};

export type ContentTables = {
  /** One row, which every publication locks. */
  content_state: { revision: number; last_question_number: number };
  boards: { id: string; name: string };
  subjects: RenamableTable & { icon: SubjectIconName };
  topics: RenamableTable & { subject_id: string };
  questions: QuestionRecord;
  published_exams: { exam_hash: string };
  search_entries: {
    question_id: string;
    question_number: number;
    segment: number;
    lexemes: string;
  };
  guides: { topic_id: string; title: string; sections: JSONColumnType<GuideSectionRecord[]> };
  chunks: {
    hash: string;
    content: string;
    size: number;
    /** False once any pack offers the chunk to free users. */
    is_premium: Generated<boolean>;
    /** Null while a pack references the chunk. */
    unreferenced_at: Generated<Date | null>;
  };
  topic_chunks: TopicChunkRecord;
  /** `body` is the manifest. The other columns are the subject's entry in the catalog. */
  packs: DocumentTable & {
    subject_id: string;
    version: number;
    updated_at: Date;
    size_bytes: number;
    topics: JSONColumnType<Topic[]>;
  };
  pack_chunks: { hash: string; subject_id: string; is_premium: boolean };
  /** One row. */
  catalog: DocumentTable;
};
