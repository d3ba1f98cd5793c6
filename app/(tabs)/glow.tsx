export { GlowScreen as default } from '../../src/features/glow/GlowScreen';
