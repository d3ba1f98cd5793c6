export { NewBottleSheet as default } from '../../src/features/bottle/NewBottleSheet';
