export { LevelChart } from './LevelChart';
export { CHART_SCREEN_OPTIONS } from './ScrubArea';
