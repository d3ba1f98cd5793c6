export { MirrorCheckSheet as default } from '../../src/features/glow/MirrorCheckSheet';
