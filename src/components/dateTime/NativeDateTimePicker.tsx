import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';

import { ignoreError } from '../../lib/appError';
import type { DateTimePickerProps } from '../../lib/services/appServices';
import { usePalette } from '../../theme/usePalette';
import { DateTimePickerSheet } from './DateTimePickerSheet';

// The library's own Android component resets the dialog's selection whenever its parent renders.
function AndroidDialogPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      minimumDate: props.minimumDate,
      value: props.initialValue,
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onDismiss,
      // Otherwise the parent would keep this component mounted, and could never reopen the dialog.
      onError: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(props.mode).catch(ignoreError);
    };
  }, [props.mode]);
  return null;
}

function IosWheelPicker(props: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  return (
    <DateTimePickerSheet
      {...props}
      renderInput={(value, setValue) => (
        <DateTimePicker
          mode={props.mode}
          minimumDate={props.minimumDate}
          value={value}
          display="spinner"
          locale={i18n.language}
          themeVariant={palette.isDark ? 'dark' : 'light'}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
          style={styles.wheel}
        />
      )}
    />
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDialogPicker : IosWheelPicker;

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
