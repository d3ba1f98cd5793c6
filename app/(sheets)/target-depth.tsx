export { TargetDepthSheet as default } from '../../src/features/glow/TargetDepthSheet';
