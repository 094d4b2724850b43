import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage'));
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('@notifee/react-native', () => require('./notifee'));
jest.mock('expo-document-picker', () => require('./documentPicker'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./fileSystem'));
jest.mock('expo-image-manipulator', () => require('./imageManipulator'));
jest.mock('expo-image-picker', () => require('./imagePicker'));
jest.mock('expo-clipboard', () => require('./clipboard'));
jest.mock('expo-localization', () => require('./localization'));
jest.mock('expo-sharing', () => require('./sharing'));
jest.mock('expo-image', () => ({
  ...jest.requireActual('expo-image'),
  Image: Object.assign(jest.requireActual('expo-image').Image, require('./image').Image),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), ...require('./expo') }));
jest.mock('expo/fetch', () => require('./fetch'));

// One level below expo-linking, whose mock expo-router's testing library replaces with its own.
jest.mock('react-native/Libraries/Linking/Linking', () => require('./linking'));

const PICKER_SPECS = '@react-native-community/datetimepicker/src/specs/NativeModule';
for (const design of ['', 'Material']) {
  const { dateDialog } = require('./dateDialog');
  jest.doMock(`${PICKER_SPECS}${design}DatePicker`, () => dateDialog('date'));
  jest.doMock(`${PICKER_SPECS}${design}TimePicker`, () => dateDialog('time'));
}

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);

// expo-router's testing library installs Reanimated's own mock, so its gaps are filled there.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
  isSharedValue: (value: unknown) => typeof (value as { get?: unknown })?.get === 'function',
}));

// Metro takes the source. Jest would take the build, whose callbacks Babel cannot make worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable')
);
