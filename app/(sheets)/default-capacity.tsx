export { DefaultCapacitySheet as default } from '../../src/features/bottle/DefaultCapacitySheet';
