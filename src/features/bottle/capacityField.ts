import type { DropCountField } from './DropCountSheet';
import { CAPACITY_HINT } from '../../constants/labels';
import { parseCapacity } from '../../state';

export const CAPACITY_FIELD: DropCountField = {
  label: 'Bottle size',
  hint: CAPACITY_HINT,
  presets: [
    { label: '15 ml', drops: 300 },
    { label: '30 ml', drops: 600 },
    { label: '50 ml', drops: 1000 },
  ],
  parseText: parseCapacity,
};
