import { createContext, use } from 'react';

import { DEFAULT_CAPACITY_DROPS } from '../../engine';
import type { OnboardingInput } from '../../state';

export interface OnboardingDraft extends OnboardingInput {
  /** What the user typed. `capacityDrops` is its last valid value. */
  capacityText: string;
}

export const INITIAL_DRAFT: OnboardingDraft = {
  targetDepth: 2,
  initialLevel: 0,
  capacityDrops: DEFAULT_CAPACITY_DROPS,
  capacityText: String(DEFAULT_CAPACITY_DROPS),
  isSyncEnabled: true,
};

interface DraftContextValue {
  draft: OnboardingDraft;
  updateDraft(fields: Partial<OnboardingDraft>): void;
}

export const DraftContext = createContext<DraftContextValue | null>(null);

export function useDraft(): DraftContextValue {
  const value = use(DraftContext);
  if (!value) throw new Error('useDraft was called outside OnboardingLayout.');
  return value;
}
