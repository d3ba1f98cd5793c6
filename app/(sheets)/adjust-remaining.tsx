export { AdjustRemainingSheet as default } from '../../src/features/bottle/AdjustRemainingSheet';
