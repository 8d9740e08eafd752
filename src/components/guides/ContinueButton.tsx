import { useTranslation } from 'react-i18next';

import type { GuideReader } from '../../hooks/guides/useGuideReader';
import { useStartTopicPractice } from '../../hooks/practice/useStartTopicPractice';
import { Button } from '../ui/Button';

/** Opens the next section, or starts practice on the topic after the last one. */
export function ContinueButton({ reader: { guide, position } }: { reader: GuideReader }) {
  const { t } = useTranslation();
  const topicPractice = useStartTopicPractice();
  const { nextSection } = position;
  if (!nextSection) {
    return (
      <Button
        label={t('guides.practiceTopic')}
        isLoading={topicPractice.isPending}
        onPress={() => topicPractice.mutate(guide)}
      />
    );
  }
  return (
    <Button
      label={t('guides.nextSection')}
      icon={position.isLocked(nextSection) ? 'locked' : undefined}
      onPress={() => position.toggleSection(nextSection)}
    />
  );
}
