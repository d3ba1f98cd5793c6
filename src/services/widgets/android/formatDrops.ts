import { formatCount } from '../../../format';

export function formatDrops(drops: number): string {
  return drops === 0 ? 'Rest night' : formatCount(drops, 'drop');
}
