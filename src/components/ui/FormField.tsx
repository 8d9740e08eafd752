import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTROL_HEIGHT, CORNER, GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/usePalette';
import { Column } from './Flex';
import { Typography } from './Typography';

export type FormFieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  errorMessage?: string;
};

/** Puts a label above a control, and its error or hint below. */
export function FormField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FormFieldProps>) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Typography variant="cardTitle">
          {label}
          {isOptional && (
            <Typography variant="supporting" tone="neutral">
              {` ${t('common.optional')}`}
            </Typography>
          )}
        </Typography>
      )}
      {children}
      {errorMessage !== undefined && (
        <Typography role="alert" aria-live="polite" variant="supporting" tone="danger">
          {errorMessage}
        </Typography>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Typography variant="supporting" tone="neutral">
          {hint}
        </Typography>
      )}
    </Column>
  );
}

/** The outlined box of text fields, dropdowns and date fields. */
export const useFieldStyles = createThemedStyles((palette) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingLeft: GAP.lg,
    borderWidth: 1,
    borderColor: palette.controlOutline,
    borderRadius: CORNER.card,
  },
  focused: { borderColor: palette.action.text },
  invalid: { borderColor: palette.danger.text },
}));
