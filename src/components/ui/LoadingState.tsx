import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { GAP } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Column } from './Flex';
import { Typography } from './Typography';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Column gap="md" align="center" justify="center" aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.action.text} />
      <Typography variant="supporting" tone="neutral" align="center">
        {message ?? t('common.loading')}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: GAP.xxl },
});
