import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { array, mixed, number, object, string, type InferType } from 'yup';

import {
  MAX_MOCK_QUESTION_COUNT,
  MAX_MOCK_TIME_LIMIT_MINUTES,
  MIN_MOCK_QUESTION_COUNT,
  type MockExam,
} from '@certame/contract';

import type { MockFilter } from '../../domain/content/mockSelection';

export const QUESTION_COUNT_RANGE = {
  minimum: MIN_MOCK_QUESTION_COUNT,
  maximum: MAX_MOCK_QUESTION_COUNT,
};
export const TIME_LIMIT_RANGE = { minimum: 1, maximum: MAX_MOCK_TIME_LIMIT_MINUTES };
export const DEFAULT_TIME_LIMIT_MINUTES = 60;

function buildIntegerSchema({ minimum, maximum }: { minimum: number; maximum: number }) {
  return number().integer().min(minimum).max(maximum).defined();
}

const EXAM_FORM_SCHEMA = object({
  subjectIds: array(string().required()).min(1).required(),
  filter: mixed<MockFilter>().required(),
  questionCount: buildIntegerSchema(QUESTION_COUNT_RANGE),
  timeLimitMin: buildIntegerSchema(TIME_LIMIT_RANGE).nullable(),
});

export type ExamFormValues = InferType<typeof EXAM_FORM_SCHEMA>;

const FIRST_EXAM_VALUES: ExamFormValues = {
  subjectIds: [],
  filter: {},
  questionCount: 20,
  timeLimitMin: DEFAULT_TIME_LIMIT_MINUTES,
};

function getFormValues({
  subjectIds,
  boardIds,
  questions,
  timeLimitMin,
}: MockExam): ExamFormValues {
  return { subjectIds, filter: { boardIds }, questionCount: questions.length, timeLimitMin };
}

/** Starts from the choices of `previousExam`, since a candidate trains for the same exam repeatedly. */
export function useExamForm(previousExam: MockExam | undefined) {
  return useForm({
    resolver: yupResolver(EXAM_FORM_SCHEMA),
    mode: 'onChange',
    defaultValues: previousExam ? getFormValues(previousExam) : FIRST_EXAM_VALUES,
  });
}
