import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Note, QuestionReference } from '@certame/contract';

import { useLayoutHeight } from '../../hooks/notes/useLayoutHeight';
import { useNoteForm } from '../../hooks/notes/useNoteForm';
import { GAP } from '../../theme/tokens';
import { QuestionExcerpt } from '../question/QuestionExcerpt';
import { QuestionLocation } from '../question/QuestionLocation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Column } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';
import { TopBar } from '../ui/TopBar';
import { NoteDeletionDialog } from './NoteDeletionDialog';
import { NoteTextField } from './NoteTextField';

/** Below this height, as on a small phone with the keyboard open, the excerpt is hidden. */
const MIN_HEIGHT_WITH_EXCERPT = 280;

type Props = { question: QuestionReference; note: Note | null };

export function NoteEditor({ question, note }: Props) {
  const { t } = useTranslation();
  const form = useNoteForm(question, note?.text ?? '');
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const { height = Infinity, updateHeight } = useLayoutHeight();
  const hasExcerpt = height >= MIN_HEIGHT_WITH_EXCERPT * useWindowDimensions().fontScale;

  function openDeletionDialog(): void {
    Keyboard.dismiss();
    setIsDeletionOpen(true);
  }

  const deleteButton = note && (
    <IconButton
      icon="delete"
      tone="danger"
      label={t('notes.delete')}
      onPress={openDeletionDialog}
    />
  );

  return (
    <Page
      isScrollable={false}
      header={
        <TopBar title={t('notes.editor.title')} navigationIcon="close" trailing={deleteButton} />
      }
      footer={<Button label={t('common.save')} onPress={form.saveNote} />}
    >
      <Column isExpanded gap="md" style={styles.content} onLayout={updateHeight}>
        {hasExcerpt && (
          <Card tone="neutral" gap="xs">
            <QuestionLocation reference={question} />
            <QuestionExcerpt reference={question} />
          </Card>
        )}
        <ErrorNotice error={form.saveError} />
        <NoteTextField
          text={form.text}
          isTextMissing={form.isTextMissing}
          onChangeText={form.setText}
        />
      </Column>
      {form.discardDialogProps && <ConfirmationDialog {...form.discardDialogProps} />}
      {isDeletionOpen && (
        <NoteDeletionDialog
          questionId={question.id}
          onDeleted={form.leaveScreen}
          onCancel={() => setIsDeletionOpen(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.lg, paddingTop: GAP.md, paddingBottom: GAP.sm },
});
