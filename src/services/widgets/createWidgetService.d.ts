import type { WidgetService } from './types';
import type { Clock } from '../clock';

/** Metro resolves this module to `createWidgetService.ios.ts` or `createWidgetService.android.tsx`. */
export declare function createWidgetService(clock: Clock): WidgetService;
