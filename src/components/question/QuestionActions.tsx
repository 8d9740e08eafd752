import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { QuestionReference } from '@certame/contract';

import { useNote } from '../../hooks/notes/useNotes';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

/** The note and report buttons. The note button is tinted when the question has a note. */
export function QuestionActions({ question }: { question: QuestionReference }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, subjectId, topicId } = question;
  const { data: note } = useNote(id);
  return (
    <Row>
      <IconButton
        icon="note"
        variant="outlined"
        tone={note ? 'warning' : undefined}
        label={t(note ? 'notes.edit' : 'notes.add')}
        onPress={() => navigation.navigate('NoteEditor', { question: { id, subjectId, topicId } })}
      />
      <IconButton
        icon="report"
        variant="outlined"
        label={t('reports.title')}
        onPress={() => navigation.navigate('Report', { questionId: id })}
      />
    </Row>
  );
}
