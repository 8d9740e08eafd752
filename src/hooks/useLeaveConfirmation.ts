import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * Intercepts the close button, hardware back and the back gesture while `hasUnsavedInput`.
 * Render `{dialogProps && <ConfirmationDialog {...dialogProps} />}`, and call `leaveScreen` after a
 * successful save to go back without the dialog.
 */
export function useLeaveConfirmation(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) return navigation.dispatch(action);
    // The keyboard would cover the dialog's buttons.
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  function leaveScreen(): void {
    if (isLeaveAllowedRef.current) return;
    isLeaveAllowedRef.current = true;
    navigation.goBack();
  }

  const dialogProps = blockedAction && {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
    onConfirm: () => navigation.dispatch(blockedAction),
    onCancel: () => setBlockedAction(null),
  };

  return { dialogProps, leaveScreen };
}
