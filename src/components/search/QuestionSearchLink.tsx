import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

export function QuestionSearchLink({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone="action" onPress={() => navigation.navigate('QuestionSearch', { query })}>
      <Row gap="md">
        <Icon name="search" tone="action" />
        <Column isExpanded>
          <Typography variant="label" tone="action" numberOfLines={3}>
            {t('search.open', { query })}
          </Typography>
        </Column>
        <Icon name="forward" tone="action" />
      </Row>
    </Card>
  );
}
