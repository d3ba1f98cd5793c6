export { BackfillSheet as default } from '../../src/features/tonight/BackfillSheet';
