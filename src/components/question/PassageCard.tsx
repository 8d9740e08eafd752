import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { TextFormat } from '@certame/contract';

import { usePassageExpansion } from '../../hooks/question/usePassageExpansion';
import { GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { QuestionText } from './QuestionText';

type Props = { sessionId: string; text: string; format: TextFormat };

export function PassageCard({ sessionId, text, format }: Props) {
  const { t } = useTranslation();
  const { isExpanded, toggleExpansion } = usePassageExpansion(sessionId, text);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={toggleExpansion}>
        <Row style={styles.header}>
          <Icon name="document" tone="action" size={18} />
          <Column isExpanded>
            <Typography variant="label">{t('question.passage')}</Typography>
          </Column>
          <Icon name={isExpanded ? 'collapse' : 'expand'} />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column style={styles.body}>
          <QuestionText text={text} format={format} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: GAP.lg },
  body: { paddingHorizontal: GAP.lg, paddingBottom: GAP.lg },
});
