import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import type { ScreenProps } from '../../navigation/routes';
import { QuestionActions } from '../question/QuestionActions';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

type Props = {
  question: QuestionReference | null | undefined;
  previousQuestion: QuestionReference | undefined;
  nextQuestion: QuestionReference | undefined;
};

export function ReviewFooter({ question, previousQuestion, nextQuestion }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'MockReview'>['navigation']>();
  const openQuestion = ({ id }: QuestionReference) => navigation.setParams({ questionId: id });
  const nextAction = nextQuestion
    ? { label: t('question.next'), onPress: () => openQuestion(nextQuestion) }
    : { label: t('common.done'), onPress: () => navigation.goBack() };
  return (
    <Row>
      <IconButton
        icon="back"
        variant="outlined"
        label={t('question.previous')}
        isDisabled={!previousQuestion}
        onPress={() => previousQuestion && openQuestion(previousQuestion)}
      />
      {question && <QuestionActions question={question} />}
      <Button {...nextAction} isExpanded />
    </Row>
  );
}
