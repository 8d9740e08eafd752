import { useRef } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { ExamRunnerState } from '../../hooks/mockExams/useExamRunner';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { ModalCard } from '../ui/ModalCard';
import { Typography } from '../ui/Typography';
import { AnswerSheetCell } from './AnswerSheetCell';

const CELL_PADDING = 3;
const ROW_HEIGHT = TOUCH_TARGET_SIZE + 2 * CELL_PADDING;
/** In a narrower window, six cells would each be smaller than a touch target. */
const MIN_SIX_COLUMN_WINDOW_WIDTH = 370;
const MAX_GRID_HEIGHT_FRACTION = 0.45;

export function AnswerSheet({ runner }: { runner: ExamRunnerState }) {
  const { t } = useTranslation();
  const { exam, currentIndex, openQuestion, setDialogName } = runner;
  const scrollRef = useRef<ScrollView>(null);
  const { width, height } = useWindowDimensions();
  const columnCount = width < MIN_SIX_COLUMN_WINDOW_WIDTH ? 5 : 6;
  // Rounded down, so that a floating-point error never wraps a row's last cell.
  const columnWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  // A half-visible last row indicates that the grid scrolls.
  const visibleRowCount = Math.round((height * MAX_GRID_HEIGHT_FRACTION) / ROW_HEIGHT) - 0.5;
  const maxHeight = visibleRowCount * ROW_HEIGHT;
  const counts = [
    t('mockExams.answerSheet.answeredCount', { count: Object.keys(exam.answers).length }),
    t('mockExams.answerSheet.markedCount', { count: exam.marked.length }),
  ];

  function centerCurrentRow(): void {
    const rowCenter = (Math.floor(currentIndex / columnCount) + 0.5) * ROW_HEIGHT;
    scrollRef.current?.scrollTo({ y: Math.max(0, rowCenter - maxHeight / 2), animated: false });
  }

  return (
    <ModalCard
      title={t('mockExams.answerSheet.title')}
      placement="bottom"
      onDismiss={() => setDialogName(null)}
      footer={
        <Button
          label={t('mockExams.runner.submit')}
          variant="outlined"
          onPress={() => setDialogName('submission')}
        />
      }
    >
      <Typography variant="supporting" tone="neutral" isCompact>
        {counts.join(' · ')}
      </Typography>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        persistentScrollbar
        onContentSizeChange={centerCurrentRow}
        style={{ maxHeight }}
        contentContainerStyle={styles.grid}
      >
        {exam.questions.map(({ id }, questionIndex) => (
          <View key={id} style={{ width: columnWidth, padding: CELL_PADDING }}>
            <AnswerSheetCell
              number={questionIndex + 1}
              isAnswered={id in exam.answers}
              isMarked={exam.marked.includes(id)}
              isCurrent={questionIndex === currentIndex}
              onPress={() => openQuestion(questionIndex)}
            />
          </View>
        ))}
      </ScrollView>
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
