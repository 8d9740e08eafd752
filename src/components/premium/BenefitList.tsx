import { useTranslation } from 'react-i18next';

import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

const BENEFIT_NAMES = ['guides', 'mockExams', 'review', 'noAds'] as const;

export function BenefitList() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {BENEFIT_NAMES.map((name) => (
        <Row key={name} gap="md">
          <Icon name="check" tone="success" />
          <Typography>{t(`premium.benefits.${name}`)}</Typography>
        </Row>
      ))}
    </Column>
  );
}
