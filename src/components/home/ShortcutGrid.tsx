import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palettes';
import { GAP } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Typography } from '../ui/Typography';

type ShortcutProps = { icon: IconName; tone: Tone; label: string; onPress: () => void };

function Shortcut({ icon, tone, label, onPress }: ShortcutProps) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Card gap="sm" onPress={onPress} style={[styles.shortcut, !isNarrowLayout && styles.row]}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Typography variant="label" isCompact>
        {label}
      </Typography>
    </Card>
  );
}

export function ShortcutGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" align="stretch" isWrapping>
      <Shortcut
        icon="subjects"
        tone="action"
        label={t('common.tabs.subjects')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Subjects' })}
      />
      <Shortcut
        icon="errorNotebook"
        tone="danger"
        label={t('notebook.title')}
        onPress={() => navigation.navigate('ErrorNotebook')}
      />
      <Shortcut
        icon="mockExams"
        tone="warning"
        label={t('home.mockExam')}
        onPress={() => navigation.navigate('MockBuilder')}
      />
      <Shortcut
        icon="statistics"
        tone="success"
        label={t('common.tabs.statistics')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Statistics' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Any basis between a third and a half gives two equal columns.
  shortcut: { flexGrow: 1, flexBasis: '40%', padding: GAP.md, paddingRight: GAP.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
});
