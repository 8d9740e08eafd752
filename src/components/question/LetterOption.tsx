import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { AnswerOption, TextFormat } from '@certame/contract';

import { getPlainText } from '../../domain/richText/getPlainText';
import { GAP, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Column } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { describeOption, getOptionFrameStyle, type OptionStatus } from './optionAppearance';
import { OptionMarker } from './OptionMarker';
import { QuestionText } from './QuestionText';

type Props = {
  option: AnswerOption;
  format: TextFormat;
  status: OptionStatus;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: () => void;
  onToggleStrike: () => void;
};

export function LetterOption({
  option: { key, text },
  format,
  status,
  isSelected,
  isLocked,
  onSelect,
  onToggleStrike,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isStruck = status === 'struck';
  const plainText = getPlainText(text, format);
  return (
    <View>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={describeOption(t, t('question.option', { key, text: plainText }), status)}
        disabled={isLocked}
        onPress={onSelect}
        style={[styles.option, getOptionFrameStyle(palette, status)]}
      >
        <OptionMarker optionKey={key} status={status} />
        <Column isExpanded>
          {isStruck ? (
            <QuestionText text={plainText} format="plain" tone="neutral" style={styles.struck} />
          ) : (
            <QuestionText text={text} format={format} />
          )}
        </Column>
      </Touchable>
      {/* A sibling of the option: screen readers cannot reach a button inside another control. */}
      {!isLocked && !isSelected && (
        <View style={styles.strikeButton}>
          <IconButton
            icon={isStruck ? 'undo' : 'strikeOut'}
            iconSize={17}
            tone="neutral"
            label={t(isStruck ? 'question.restore' : 'question.strikeOut', { key })}
            onPress={onToggleStrike}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingVertical: GAP.md,
    paddingLeft: GAP.md,
    // Kept after the button disappears, so that the text does not reflow when the key is revealed.
    paddingRight: TOUCH_TARGET_SIZE - GAP.sm,
  },
  struck: { textDecorationLine: 'line-through' },
  strikeButton: { position: 'absolute', right: 0, top: '50%', marginTop: -TOUCH_TARGET_SIZE / 2 },
});
