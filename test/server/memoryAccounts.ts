import { randomBytes, randomUUID } from 'node:crypto';

import { DEFAULT_DAILY_GOAL, type Profile, type SignInResponse } from '@certame/contract';
import {
  CodeRequestSchema,
  CodeVerificationSchema,
  ProfileEditSchema,
} from '@certame/contract/schemas';

import type { Clock } from '../../src/lib/services/dataServices';
import { createEditTimes } from './editTimes';
import { createMemorySignInCodes } from './memorySignInCodes';
import { RouteError, validateInput, type ProtectedRoutes, type PublicRoutes } from './routing';

function normalizeEmail(input: string): string {
  const email = input.trim().toLowerCase();
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)) {
    throw new RouteError('invalid_request', `email is not a valid address: ${input}`);
  }
  return email;
}

export function createMemoryAccounts(clock: Clock, onAccountDeleted: (userId: string) => void) {
  const { sendCode, consumeCode, ...codeControls } = createMemorySignInCodes(clock);
  const { clampEditTime } = createEditTimes(clock);
  const profiles = new Map<string, Profile>();
  const userIdsByToken = new Map<string, string>();

  function getProfile(userId: string): Profile {
    const profile = profiles.get(userId);
    if (!profile) throw new Error(`No profile with id ${userId}`);
    return profile;
  }

  function findProfileByEmail(email: string): Profile | undefined {
    return [...profiles.values()].find((profile) => profile.email === email);
  }

  function buildNewProfile(email: string): Profile {
    return {
      id: randomUUID(),
      email,
      displayName: '',
      level: null,
      examDate: null,
      dailyGoal: DEFAULT_DAILY_GOAL,
      createdAt: clock.getNow().toISOString(),
      updatedAt: new Date(0).toISOString(),
    };
  }

  function createSession(profile: Profile): SignInResponse {
    const token = randomBytes(32).toString('base64url');
    profiles.set(profile.id, profile);
    userIdsByToken.set(token, profile.id);
    return { token, profile };
  }

  /** Creates a signed-in account that has finished onboarding, unless `level` is null. */
  function createAccount(overrides: Partial<Profile> = {}): SignInResponse {
    const profile = buildNewProfile(`user${profiles.size + 1}@example.com`);
    return createSession({ ...profile, level: 'middle', ...overrides });
  }

  function revokeTokens(userId: string): void {
    for (const [token, tokenUserId] of userIdsByToken) {
      if (tokenUserId === userId) userIdsByToken.delete(token);
    }
  }

  function authenticateToken(token: string): string {
    const userId = userIdsByToken.get(token);
    if (!userId) throw new RouteError('unauthorized', 'The bearer token is missing or revoked');
    if (!profiles.has(userId)) throw new RouteError('account_deleted', 'The account was deleted');
    return userId;
  }

  const publicRoutes: PublicRoutes = {
    'POST /auth/request-code': ({ body }) => {
      sendCode(normalizeEmail(validateInput(CodeRequestSchema, body).email));
      return {};
    },
    'POST /auth/verify': ({ body }) => {
      const verification = validateInput(CodeVerificationSchema, body);
      const email = normalizeEmail(verification.email);
      consumeCode(email, verification.code);
      return createSession(findProfileByEmail(email) ?? buildNewProfile(email));
    },
  };

  const routes: ProtectedRoutes = {
    'POST /auth/sign-out': ({ token }) => {
      userIdsByToken.delete(token);
      return {};
    },
    'GET /profile': (_request, userId) => getProfile(userId),
    'PUT /profile': ({ body }, userId) => {
      const edit = validateInput(ProfileEditSchema, body);
      const { displayName, level, examDate, dailyGoal } = edit;
      const updatedAt = clampEditTime(userId, edit);
      const profile = getProfile(userId);
      if (profile.level === null || updatedAt > profile.updatedAt) {
        profiles.set(userId, { ...profile, displayName, level, examDate, dailyGoal, updatedAt });
      }
      return getProfile(userId);
    },
    'DELETE /account': (_request, userId) => {
      profiles.delete(userId);
      onAccountDeleted(userId);
      return {};
    },
  };

  return {
    publicRoutes,
    routes,
    authenticateToken,
    controls: { ...codeControls, createAccount, getProfile, findProfileByEmail, revokeTokens },
  };
}
