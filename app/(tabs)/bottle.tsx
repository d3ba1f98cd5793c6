export { BottleScreen as default } from '../../src/features/bottle/BottleScreen';
