import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const STEPS = [
  { name: 'build', icon: 'filter', tone: 'action' },
  { name: 'answer', icon: 'answerSheet', tone: 'warning' },
  { name: 'review', icon: 'pace', tone: 'success' },
] as const;

/** The empty state of the exam list. */
export function ExamIntroduction() {
  const { t } = useTranslation();
  return (
    <Column>
      <EmptyState
        icon="mockExams"
        tone="warning"
        title={t('mockExams.list.emptyTitle')}
        message={t('mockExams.list.emptyMessage')}
      />
      <Card gap="lg">
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`mockExams.list.steps.${name}.title`)}
            subtitle={t(`mockExams.list.steps.${name}.subtitle`)}
          />
        ))}
      </Card>
    </Column>
  );
}
