import { View, type MeasureInWindowOnSuccessCallback } from 'react-native';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-haptics');
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'pt' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Gives lists a phone-sized viewport and rows a fixed height, so that they are virtualized.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const buildLayout = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: buildLayout(844),
    measureFirstChildLayout: buildLayout(844),
    measureItemLayout: buildLayout(100),
  };
});

// A dropdown opens only after it has been measured.
View.prototype.measureInWindow = (callback: MeasureInWindowOnSuccessCallback) =>
  callback(16, 100, 358, 52);
