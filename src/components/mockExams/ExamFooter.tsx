import { useTranslation } from 'react-i18next';

import type { ExamRunnerState } from '../../hooks/mockExams/useExamRunner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

type Props = { runner: ExamRunnerState; isMarked: boolean; onToggleMark: () => void };

export function ExamFooter({ runner, isMarked, onToggleMark }: Props) {
  const { t } = useTranslation();
  const { exam, currentIndex, openQuestion, setDialogName } = runner;
  const nextAction =
    currentIndex < exam.questions.length - 1
      ? { label: t('question.next'), onPress: () => openQuestion(currentIndex + 1) }
      : { label: t('mockExams.runner.finish'), onPress: () => setDialogName('submission') };
  return (
    <Row>
      <IconButton
        icon="back"
        variant="outlined"
        label={t('question.previous')}
        isDisabled={currentIndex === 0}
        onPress={() => openQuestion(currentIndex - 1)}
      />
      <IconButton
        icon={isMarked ? 'marked' : 'mark'}
        variant="outlined"
        tone={isMarked ? 'warning' : undefined}
        label={t(isMarked ? 'mockExams.runner.unmark' : 'mockExams.runner.mark')}
        onPress={onToggleMark}
      />
      <IconButton
        icon="answerSheet"
        variant="outlined"
        label={t('mockExams.answerSheet.title')}
        onPress={() => setDialogName('answerSheet')}
      />
      <Button {...nextAction} isExpanded />
    </Row>
  );
}
