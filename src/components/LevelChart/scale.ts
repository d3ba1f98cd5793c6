/** Room for the marker at each edge of the plot. */
const PLOT_INSET = 8;
const GRID_LABEL_WIDTH = 16;
const MAX_GRID_LINE_COUNT = 4;
/** Level shown under the lowest point of a chart without a grid. */
const LEVEL_MARGIN = 0.5;

export const PLOT_HEIGHT = 112;

export interface ChartScale {
  width: number;
  lastIndex: number;
  baselineY: number;
  gridLevels: number[];
  getX(index: number): number;
  getY(level: number): number;
  /** The index nearest to `x`, which may be outside the plot. */
  getIndex(x: number): number;
}

function listGridLevels(maxLevel: number): number[] {
  const step = Math.ceil(Math.floor(maxLevel) / MAX_GRID_LINE_COUNT);
  return Array.from({ length: Math.floor(maxLevel / step) }, (_, index) => (index + 1) * step);
}

/** With a grid, the level axis starts at 0. Without one, it fits the range of `levels`. */
export function createScale(
  levels: readonly number[],
  width: number,
  hasGrid: boolean,
): ChartScale {
  const lastIndex = levels.length - 1;
  const peakLevel = Math.max(...levels, 1);
  const maxLevel = hasGrid ? Math.max(peakLevel, Math.round(peakLevel)) : peakLevel;
  const minLevel = hasGrid ? 0 : Math.max(0, Math.min(...levels) - LEVEL_MARGIN);
  const left = PLOT_INSET + (hasGrid ? GRID_LABEL_WIDTH : 0);
  const dayWidth = (width - left - PLOT_INSET) / Math.max(1, lastIndex);
  const baselineY = PLOT_HEIGHT - PLOT_INSET;
  const levelHeight = (baselineY - PLOT_INSET) / (maxLevel - minLevel);
  return {
    width,
    lastIndex,
    baselineY,
    gridLevels: hasGrid ? listGridLevels(maxLevel) : [],
    getX: (index) => left + index * dayWidth,
    getY: (level) => baselineY - (level - minLevel) * levelHeight,
    getIndex: (x) => Math.min(lastIndex, Math.max(0, Math.round((x - left) / dayWidth))),
  };
}

export function createLinePath(levels: readonly number[], { getX, getY }: ChartScale): string {
  return `M${levels.map((level, index) => `${getX(index)} ${getY(level)}`).join('L')}`;
}
