import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { PracticeSession } from '../../domain/practiceSession';
import { GAP } from '../../theme/tokens';
import { LinearProgress } from '../ui/LinearProgress';
import { TopBar } from '../ui/TopBar';

type Props = { session: PracticeSession; timer: ReactNode };

export function PlayerHeader({ session: { source, currentIndex, questions }, timer }: Props) {
  const { t } = useTranslation();
  if (source.kind === 'singleQuestion') {
    return (
      <TopBar title={t('player.singleQuestionTitle')} navigationIcon="close" trailing={timer} />
    );
  }
  const position = { number: currentIndex + 1, total: questions.length };
  return (
    <>
      <TopBar title={t('question.position', position)} navigationIcon="close" trailing={timer} />
      <View style={styles.progress}>
        <LinearProgress fraction={position.number / position.total} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: GAP.lg, paddingTop: GAP.sm, paddingBottom: GAP.xs },
});
