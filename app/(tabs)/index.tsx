export { TonightScreen as default } from '../../src/features/tonight/TonightScreen';
