import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '@certame/contract';

import { useLayoutHeight } from '../../hooks/notes/useLayoutHeight';
import { TEXT_STYLES } from '../../theme/tokens';
import { Column, Row } from '../ui/Flex';
import { useFieldStyles } from '../ui/FormField';
import { TextField } from '../ui/TextField';
import { Typography } from '../ui/Typography';

type Props = { text: string; isTextMissing: boolean; onChangeText: (text: string) => void };

/**
 * Fills the space left above the keyboard. An input with a fixed height scrolls to its cursor,
 * whereas one that grows with its text would extend behind the footer.
 */
export function NoteTextField({ text, isTextMissing, onChangeText }: Props) {
  const { t } = useTranslation();
  const { height, updateHeight } = useLayoutHeight();
  const { borderWidth } = useFieldStyles().box;
  const isAtLimit = text.length >= MAX_NOTE_LENGTH;
  return (
    <Column isExpanded gap="xs">
      <View style={styles.frame} onLayout={updateHeight}>
        <TextField
          label={t('notes.editor.label')}
          isLabelHidden
          placeholder={t('notes.editor.placeholder')}
          autoFocus
          multiline
          textAlignVertical="top"
          maxLength={MAX_NOTE_LENGTH}
          value={text}
          onChangeText={onChangeText}
          style={[styles.input, { height: height && height - 2 * borderWidth }]}
        />
      </View>
      <Row align="flex-start">
        <Column isExpanded>
          <Typography aria-live="polite" variant="supporting" tone="danger" isCompact>
            {isTextMissing && t('notes.editor.required')}
            {isAtLimit && t('notes.editor.limitReached')}
          </Typography>
        </Column>
        <Typography variant="supporting" tone={isAtLimit ? 'danger' : 'neutral'} isCompact>
          {t('notes.editor.counter', { length: text.length, maximum: MAX_NOTE_LENGTH })}
        </Typography>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  input: { lineHeight: TEXT_STYLES.body.lineHeight },
});
