import { Type, type Static } from 'typebox';

import { EDUCATION_LEVELS, LANGUAGES } from '../enums';
import {
  MAX_DAILY_GOAL,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MIN_DAILY_GOAL,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import {
  IdSchema,
  LocalDateSchema,
  TimestampSchema,
  buildNullableSchema,
  buildTextSchema,
} from './common';

const EmailSchema = buildTextSchema({ maxLength: MAX_EMAIL_LENGTH });

export const ProfileEditSchema = Type.Object({
  displayName: buildTextSchema({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
  level: Type.Enum(EDUCATION_LEVELS),
  examDate: buildNullableSchema(LocalDateSchema),
  dailyGoal: Type.Integer({ minimum: MIN_DAILY_GOAL, maximum: MAX_DAILY_GOAL }),
  updatedAt: Type.Optional(TimestampSchema),
});

export const ProfileSchema = Type.Object({
  ...ProfileEditSchema.properties,
  id: IdSchema,
  email: Type.String(),
  /** Null until onboarding has been saved. */
  level: buildNullableSchema(Type.Enum(EDUCATION_LEVELS)),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export const CodeRequestSchema = Type.Object({
  email: EmailSchema,
  language: Type.Optional(Type.Enum(LANGUAGES)),
});

export const CodeVerificationSchema = Type.Object({
  email: EmailSchema,
  code: Type.String({ pattern: `^\\d{${SIGN_IN_CODE_LENGTH}}$` }),
});

export const SignInResponseSchema = Type.Object({ token: Type.String(), profile: ProfileSchema });

export const OperatorContactSchema = Type.Object({ name: Type.String(), email: Type.String() });

export type ProfileEdit = Static<typeof ProfileEditSchema>;
export type Profile = Static<typeof ProfileSchema>;
export type CodeRequest = Static<typeof CodeRequestSchema>;
export type CodeVerification = Static<typeof CodeVerificationSchema>;
export type SignInResponse = Static<typeof SignInResponseSchema>;
export type OperatorContact = Static<typeof OperatorContactSchema>;
