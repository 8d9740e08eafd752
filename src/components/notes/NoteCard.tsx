import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Note } from '@certame/contract';

import { useStartSession } from '../../hooks/practice/useStartSession';
import { useFormatters } from '../../hooks/useFormatters';
import { CORNER, GAP } from '../../theme/tokens';
import { QuestionExcerpt } from '../question/QuestionExcerpt';
import { QuestionLocation } from '../question/QuestionLocation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Typography } from '../ui/Typography';

const MAX_NOTE_LINE_COUNT = 6;

type Props = { note: Note; onDelete: () => void };

export function NoteCard({ note, onDelete }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { mutate: startSession } = useStartSession();
  const question = { id: note.questionId, subjectId: note.subjectId, topicId: note.topicId };

  const openEditor = () => navigation.navigate('NoteEditor', { question });
  const openQuestion = () =>
    startSession({ source: { kind: 'singleQuestion' }, questions: [question] });

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <Column isExpanded>
          <QuestionLocation reference={question} />
        </Column>
        <Typography variant="caption" tone="neutral" isCompact>
          {formatTimestamp(note.updatedAt)}
        </Typography>
      </Row>
      <QuestionExcerpt reference={question} />
      <Card tone="warning" style={styles.note} onPress={openEditor}>
        <Typography variant="excerpt" weight="regular" numberOfLines={MAX_NOTE_LINE_COUNT}>
          {note.text}
        </Typography>
      </Card>
      <Row style={styles.actions}>
        <Column isExpanded align="flex-start">
          <Button
            label={t('notes.openQuestion')}
            variant="text"
            size="small"
            onPress={openQuestion}
          />
        </Column>
        <IconButton
          icon="edit"
          iconSize={20}
          tone="neutral"
          label={t('notes.edit')}
          onPress={openEditor}
        />
        <IconButton
          icon="delete"
          iconSize={20}
          tone="neutral"
          label={t('notes.delete')}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { padding: GAP.md, borderRadius: CORNER.tile },
  // Cancels the buttons' own padding, which aligns their labels with the card's content.
  actions: { gap: 0, marginTop: -GAP.xs, marginHorizontal: -GAP.md, marginBottom: -GAP.md },
});
