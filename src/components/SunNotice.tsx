import type { ReactElement } from 'react';

import { Notice } from './ui';
import { SUN_NOTICE } from '../constants/labels';

export function SunNotice(): ReactElement {
  return <Notice icon="sunny-outline" tone="warning" message={SUN_NOTICE} />;
}
