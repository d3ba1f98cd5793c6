// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
