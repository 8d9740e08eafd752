import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuestionReference } from '@certame/contract';

export type TabRoutes = {
  Home: undefined;
  Subjects: undefined;
  MockExams: undefined;
  Statistics: undefined;
  Account: undefined;
};

/** Parameters are ids. A screen reads its state from the data layer. */
export type StackRoutes = {
  Introduction: undefined;
  EmailEntry: undefined;
  CodeEntry: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;

  Topics: { subjectId: string };
  PracticeFilters: { subjectId: string; topicId?: string };
  QuestionSearch: { query: string };
  Downloads: undefined;
  GuideReader: { subjectId: string; topicId: string };

  Player: { sessionId: string };
  Figure: { hash: string; description: string };
  Report: { questionId: string };
  NoteEditor: { question: QuestionReference };
  Notes: undefined;
  ErrorNotebook: undefined;
  ReviewQueue: undefined;

  MockBuilder: undefined;
  MockRunner: { examId: string };
  MockResults: { examId: string };
  MockReview: { examId: string; questionId: string };

  Paywall: undefined;
  Subscription: undefined;
  ProfileEdit: undefined;
  Appearance: undefined;
  Sources: undefined;
  AccountDeletion: undefined;
  LegalDocument: { documentName: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
