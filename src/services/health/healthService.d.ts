import type { HealthService } from './types';

/** Metro resolves this module to `healthService.ios.ts` or `healthService.android.ts`. */
export declare const healthService: HealthService;
