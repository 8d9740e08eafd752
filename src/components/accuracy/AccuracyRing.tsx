import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { usePalette } from '../../theme/usePalette';
import { CircularProgress } from '../ui/CircularProgress';
import { Typography } from '../ui/Typography';
import { describeAccuracy, formatPercentage, getAccuracyTone } from './accuracyAppearance';

export function AccuracyRing({ accuracy }: { accuracy: number | null }) {
  const { t } = useTranslation();
  const tone = getAccuracyTone(accuracy);
  const color = usePalette()[tone].fill;
  return (
    <View accessible role="img" aria-label={describeAccuracy(t, accuracy)}>
      <CircularProgress fraction={accuracy ?? 0} size={50} strokeWidth={5} color={color}>
        <Typography variant="caption" weight="bold" tone={tone} allowFontScaling={false}>
          {formatPercentage(accuracy)}
        </Typography>
      </CircularProgress>
    </View>
  );
}
