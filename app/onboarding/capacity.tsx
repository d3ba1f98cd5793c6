export { CapacityScreen as default } from '../../src/features/onboarding/CapacityScreen';
