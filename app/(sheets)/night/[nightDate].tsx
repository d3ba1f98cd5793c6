export { NightSheet as default } from '../../../src/features/tonight/NightSheet';
