import type { CloudStore } from './types';

/** Metro resolves this module to `cloudStore.ios.ts` or `cloudStore.android.ts`. */
export declare const cloudStore: CloudStore;
