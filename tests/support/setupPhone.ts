import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { runCleanups } from './cleanups';
import { disableKeepAlive } from './disableKeepAlive';

jest.mock('@/routes', () => ({
  routes: require('expo-router/build/testing-library/mock-config').getMockContext('mobile/src/app'),
}));
jest.mock('expo-sqlite', () => require('./mocks/sqlite'));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottomSheet'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `ambo://${path.replace(/^\//, '')}`,
  getLinkingURL: jest.fn(() => null),
}));
// FlashList mounts rows by their measured size, and Jest measures nothing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

Object.assign(globalThis, globalThis.nodeNetwork);
disableKeepAlive();
configure({ asyncUtilTimeout: 30_000 });

// Listeners on real sockets update React at times that no test can wrap in `act`.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

afterEach(runCleanups);
