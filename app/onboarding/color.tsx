export { InitialLevelScreen as default } from '../../src/features/onboarding/InitialLevelScreen';
