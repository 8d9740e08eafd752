import { DEFAULT_SESSION_SIZE } from '../../domain/content/practiceFilters';
import { useUserData } from '../../store/appContext';
import { useAction } from '../useAction';
import { drawTopicQuestions } from './drawTopicQuestions';
import { useOpenSubjectSession } from './useOpenSubjectSession';

/** Opens the player on a topic without the filters screen, with the subject's last session size. */
export function useStartTopicPractice() {
  const userData = useUserData();
  const openSession = useOpenSubjectSession('navigate');

  return useAction(async ({ subjectId, topicId }: { subjectId: string; topicId: string }) => {
    const savedFilters =
      userData.preferences.state.getState().practiceFiltersBySubjectId[subjectId];
    const questionCount = savedFilters?.questionCount ?? DEFAULT_SESSION_SIZE;
    const topicIds = [topicId];
    const questions = await drawTopicQuestions(userData, { subjectId, topicIds, questionCount });
    await openSession({ subjectId, topicIds, questions });
  });
}
