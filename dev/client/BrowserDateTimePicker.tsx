import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { DateTimePickerSheet } from '../../src/components/dateTime/DateTimePickerSheet';
import type { DateTimePickerProps } from '../../src/lib/services/appServices';
import { CORNER, FONT_FAMILY, GAP } from '../../src/theme/tokens';
import { usePalette } from '../../src/theme/usePalette';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const palette = usePalette();
  const pattern = PATTERN_BY_MODE[props.mode];
  return (
    <DateTimePickerSheet
      {...props}
      renderInput={(value, setValue) => (
        <input
          type={props.mode}
          aria-label={props.title}
          min={props.minimumDate && format(props.minimumDate, pattern)}
          defaultValue={format(props.initialValue, pattern)}
          onChange={({ target }) => {
            const nextValue = parse(target.value, pattern, value);
            if (isValid(nextValue)) setValue(nextValue);
          }}
          style={{
            padding: GAP.lg,
            border: `1px solid ${palette.controlOutline}`,
            borderRadius: CORNER.card,
            font: `16px ${FONT_FAMILY.regular}`,
            background: palette.page,
            colorScheme: palette.isDark ? 'dark' : 'light',
          }}
        />
      )}
    />
  );
}
