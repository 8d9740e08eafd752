import { useTranslation } from 'react-i18next';

import { usePalette } from '../../theme/usePalette';
import { CircularProgress } from '../ui/CircularProgress';
import { Column } from '../ui/Flex';
import { Heading } from '../ui/Heading';
import { Typography } from '../ui/Typography';
import { describeAccuracy, getAccuracyTone } from './accuracyAppearance';

type Props = { correctCount: number; questionCount: number; caption: string };

/** The result of a practice session or mock exam. */
export function ScoreRing({ correctCount, questionCount, caption }: Props) {
  const { t } = useTranslation();
  const accuracy = questionCount === 0 ? null : correctCount / questionCount;
  const tone = getAccuracyTone(accuracy);
  const color = usePalette()[tone].fill;
  return (
    <Column align="center" gap="xs">
      <CircularProgress fraction={accuracy ?? 0} size={148} strokeWidth={10} color={color}>
        <Typography variant="headline" tone={tone} allowFontScaling={false}>
          {`${correctCount}/${questionCount}`}
        </Typography>
      </CircularProgress>
      <Heading variant="pageTitle" align="center">
        {describeAccuracy(t, accuracy)}
      </Heading>
      <Typography variant="supporting" tone="neutral" align="center">
        {caption}
      </Typography>
    </Column>
  );
}
