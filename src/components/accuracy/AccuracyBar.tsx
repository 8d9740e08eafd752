import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '../ui/Flex';
import { LinearProgress } from '../ui/LinearProgress';
import { Typography } from '../ui/Typography';
import { describeAccuracy, formatPercentage, getAccuracyTone } from './accuracyAppearance';

type Props = { label: string; accuracy: number | null };

export function AccuracyBar({ label, accuracy }: Props) {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${describeAccuracy(t, accuracy)}`}
      gap="xs"
    >
      <Row justify="space-between">
        <Typography variant="label" weight="regular">
          {label}
        </Typography>
        <Typography variant="label" weight="bold" style={styles.value}>
          {formatPercentage(accuracy)}
        </Typography>
      </Row>
      <LinearProgress fraction={accuracy ?? 0} tone={getAccuracyTone(accuracy)} height={8} />
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
});
