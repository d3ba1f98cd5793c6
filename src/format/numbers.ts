import { DEPTH_NAMES } from '../constants/labels';
import { MAX_GAUGE_LEVEL, type Depth } from '../engine';

/** "1 drop" or "6 drops". `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1.8", or "4.5+" above the gauge's range. */
export function formatLevel(level: number): string {
  return level > MAX_GAUGE_LEVEL ? `${MAX_GAUGE_LEVEL}+` : level.toFixed(1);
}

/** "3 · Amber". */
export function formatDepth(depth: Depth): string {
  return `${depth} · ${DEPTH_NAMES[depth]}`;
}

/** "5%" for a `fraction` of 0.05. */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
