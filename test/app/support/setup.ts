import { configure } from '@testing-library/react-native';

import './nativeModuleMocks';
import { resetPlatformState } from './platformEvents';

configure({ asyncUtilTimeout: 15_000 });

let consoleError: jest.SpyInstance;

beforeEach(() => {
  // The app syncs in the background over real sockets, so its updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  resetPlatformState();
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const loggedErrors = consoleError.mock.calls;
  consoleError.mockRestore();
  expect(loggedErrors).toEqual([]);
});
