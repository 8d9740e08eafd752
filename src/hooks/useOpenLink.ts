import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../store/toastStore';

/** Returns a function that opens a URL in the browser or mail app. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return useCallback(
    (url) => {
      Linking.openURL(url).catch(() => showToast(t('common.linkFailed')));
    },
    [t],
  );
}
