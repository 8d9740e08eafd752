import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

const DATA_CATEGORIES = [
  { name: 'profile', icon: 'account' },
  { name: 'answers', icon: 'statistics' },
  { name: 'reviews', icon: 'errorNotebook' },
  { name: 'mockExams', icon: 'mockExams' },
  { name: 'notes', icon: 'note' },
] as const;

export function DeletedDataList() {
  const { t } = useTranslation();
  return (
    <Card role="list">
      {DATA_CATEGORIES.map(({ name, icon }) => (
        <Row key={name} role="listitem" gap="md">
          <Icon name={icon} tone="danger" />
          <Typography variant="excerpt">{t(`account.deletion.data.${name}`)}</Typography>
        </Row>
      ))}
    </Card>
  );
}
