import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm, type FieldErrors } from 'react-hook-form';
import { number, object, string, type InferType } from 'yup';

import {
  EDUCATION_LEVELS,
  MAX_DAILY_GOAL,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DAILY_GOAL,
  type LocalDate,
} from '@certame/contract';

import { useUserData } from '../../store/appContext';
import { useToday } from '../useToday';
import { useProfile } from './useProfile';

/** `storedExamDate` stays valid after it has passed, so that it does not block other edits. */
function buildProfileSchema(today: LocalDate, storedExamDate: LocalDate | null) {
  return object({
    level: string().oneOf(EDUCATION_LEVELS).required(),
    examDate: string()
      .defined()
      .nullable()
      .test((date) => date === null || date === storedExamDate || date >= today),
    dailyGoal: number().required().integer().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL),
    displayName: string().defined().trim().max(MAX_DISPLAY_NAME_LENGTH),
  });
}

export type ProfileFormValues = InferType<ReturnType<typeof buildProfileSchema>>;

/** The stored profile fills the fields at mount only, so a sync never overwrites an edit. */
export function useProfileForm() {
  const { level, examDate, dailyGoal, displayName } = useProfile();
  const scrollRef = useRef<ScrollView>(null);
  const { mutate: saveProfile, error: saveError } = useMutation({
    mutationFn: useUserData().profile.saveProfile,
  });
  const { control, handleSubmit, formState } = useForm<ProfileFormValues>({
    resolver: yupResolver(buildProfileSchema(useToday(), examDate)),
    defaultValues: { level: level ?? undefined, examDate, dailyGoal, displayName },
  });

  function scrollToError(errors: FieldErrors<ProfileFormValues>): void {
    if (errors.level || errors.examDate) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  function submitForm(onSuccess?: () => void): void {
    void handleSubmit((values) => saveProfile(values, { onSuccess }), scrollToError)();
  }

  return { control, scrollRef, isDirty: formState.isDirty, saveError, submitForm };
}
