import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { hideToast, useToastStore } from '../../store/toastStore';
import { CONTROL_HEIGHT, CORNER, GAP } from '../../theme/tokens';

/** Shows the message of `showToast` above the footer or tab bar. */
export function ToastHost() {
  const message = useToastStore((state) => state.message);
  if (message === null) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 2 * CONTROL_HEIGHT + GAP.xs, paddingHorizontal: GAP.sm },
  toast: { borderRadius: CORNER.card },
});
