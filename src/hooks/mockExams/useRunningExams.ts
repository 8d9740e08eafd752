import { useStore } from 'zustand';

import type { RunningExam } from '../../data/mockExams/mockExamStore';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';
import { useFocusedStore } from '../useFocusedStore';

export function useRunningExams(): RunningExam[] {
  return useFocusedStore(useUserData().mockExams.state, (state) => state.runningExams);
}

/** Undefined once the exam has been submitted, on this device or on another. */
export function useRunningExam(examId: string): RunningExam | undefined {
  return useStore(useUserData().mockExams.state, ({ runningExams }) =>
    runningExams.find(({ exam }) => exam.id === examId),
  );
}

export function useSubmitExam() {
  return useAction(useUserData().mockExams.submitExam);
}
