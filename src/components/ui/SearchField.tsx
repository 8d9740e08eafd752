import type { TextInputProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_SEARCH_QUERY_LENGTH } from '@certame/contract';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            iconSize={18}
            tone="neutral"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
