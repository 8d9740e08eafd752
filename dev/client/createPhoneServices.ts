import { Alert } from 'react-native';
import Constants from 'expo-constants';

import type { AppServices } from '../../src/lib/services/appServices';
import { createDevelopmentServices } from './createDevelopmentServices';
import type { PurchaseOutcome } from './fakeBillingService';

function promptForOutcome(): Promise<PurchaseOutcome> {
  return new Promise((resolve) => {
    Alert.alert('Fake store', 'How should this purchase end?', [
      { text: 'Cancel', onPress: () => resolve('cancelled') },
      { text: 'Fail', onPress: () => resolve('failed') },
      { text: 'Succeed', onPress: () => resolve('purchased') },
    ]);
  });
}

export function createPhoneServices(): AppServices {
  // The API runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0];
  const apiUrl = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
  return createDevelopmentServices(apiUrl, promptForOutcome);
}
