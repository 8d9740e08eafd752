import type { Profile } from '@certame/contract';

import type { BillingService } from '../lib/services/billingService';
import { openProfileRepository } from './account/profileRepository';
import type { ContentRepository } from './content/contentTypes';
import { openEntitlementRepository } from './entitlement/entitlementRepository';
import { openMockExamRepository } from './mockExams/mockExamRepository';
import { openNoteRepository } from './notes/noteRepository';
import { openPracticeSessionRepository } from './practice/practiceSessionRepository';
import { openPreferenceRepository } from './preferences/preferenceRepository';
import { openProgressRepository } from './progress/progressRepository';
import { openReportRepository } from './reports/reportRepository';
import type { RepositoryDependencies } from './repositoryDependencies';

export async function openUserRepositories(
  dependencies: RepositoryDependencies,
  content: ContentRepository,
  billing: BillingService,
  signInProfile: Profile,
) {
  const { storage, clock } = dependencies;
  const [progress, entitlement, profile, notes, reports, preferences] = await Promise.all([
    openProgressRepository({ storage: storage.createScope('progress'), clock }),
    openEntitlementRepository(dependencies, billing, content),
    openProfileRepository(dependencies, signInProfile),
    openNoteRepository(dependencies),
    openReportRepository(dependencies),
    openPreferenceRepository(dependencies),
  ]);

  const isPremiumUser = () => entitlement.state.getState().access !== 'free';
  const studyDependencies = { ...dependencies, content, progress, isPremiumUser };
  const [mockExams, practiceSessions] = await Promise.all([
    openMockExamRepository(studyDependencies),
    openPracticeSessionRepository(studyDependencies),
  ]);

  return {
    content,
    progress,
    entitlement,
    profile,
    notes,
    reports,
    preferences,
    mockExams,
    practiceSessions,
  };
}

export type UserRepositories = Awaited<ReturnType<typeof openUserRepositories>>;
