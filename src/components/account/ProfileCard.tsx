import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/account/useProfile';
import { FIXED_COLORS } from '../../theme/palettes';
import { CORNER } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';

function InitialAvatar({ name }: { name: string }) {
  // Indexing the string would split a surrogate pair.
  const [firstCharacter] = Array.from(name.toUpperCase());
  return (
    <Column aria-hidden align="center" justify="center" style={styles.circle}>
      <Typography variant="metric" allowFontScaling={false} style={styles.character}>
        {firstCharacter}
      </Typography>
    </Column>
  );
}

export function ProfileCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { displayName, email, level, dailyGoal } = useProfile();
  const plan = level && t('account.plan', { level: t(`account.levels.${level}`), dailyGoal });
  return (
    <Card accessibilityHint={t('account.profileHint')} onPress={onPress}>
      <ListRow
        leading={<InitialAvatar name={displayName || email} />}
        title={displayName || t('account.unnamedProfile')}
        subtitle={plan ?? undefined}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 48,
    height: 48,
    borderRadius: CORNER.round,
    backgroundColor: FIXED_COLORS.brand,
  },
  character: { color: FIXED_COLORS.white },
});
