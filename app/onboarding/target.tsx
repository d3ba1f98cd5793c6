export { TargetScreen as default } from '../../src/features/onboarding/TargetScreen';
