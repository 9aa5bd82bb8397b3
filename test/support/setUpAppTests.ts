import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { PHONE_WINDOW, setWindow } from './setWindow';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Whole-App tests wait for real HTTP requests and SQL on a machine that runs other suites too.
configure({ asyncUtilTimeout: 20_000 });

// Sensors, sockets and timers update the App in real time, outside any act() scope, as on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The preset's own window is a tablet with 200% text.
beforeEach(() => setWindow(PHONE_WINDOW));
