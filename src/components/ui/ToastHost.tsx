import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../store/toastStore';
import { CONTROL_HEIGHT, CORNER, GAP } from '../../theme/tokens';

/** Shows the message of `showToast` below the header, clear of the keyboard and the main action. */
export function ToastHost() {
  const message = useToastStore((state) => state.message);
  const top = useSafeAreaInsets().top + CONTROL_HEIGHT;
  if (message === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Snackbar
        key={message}
        visible
        duration={Snackbar.DURATION_SHORT}
        onDismiss={hideToast}
        wrapperStyle={{ top, paddingHorizontal: GAP.sm }}
        pointerEvents="none"
        style={styles.toast}
      >
        {message}
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  toast: { borderRadius: CORNER.card },
});
