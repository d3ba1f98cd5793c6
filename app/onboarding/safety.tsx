export { SafetyScreen as default } from '../../src/features/onboarding/SafetyScreen';
