import type { Depth } from '../../engine';
import { assertCapacity, assertDepth, assertLevel, assertReminderTime } from '../inputRules';
import { BOTTLES } from '../records/collections';
import { createInitialBottle } from '../records/createInitialBottle';
import type { Appearance } from '../records/deviceState';
import type { Profile } from '../records/schemas';
import type { ActionContext } from '../store/actionContext';

export interface OnboardingInput {
  targetDepth: Depth;
  initialLevel: number;
  capacityDrops: number;
  isSyncEnabled: boolean;
}

export interface ProfileActions {
  /** Keeps a profile that sync or an import restored while onboarding was open. */
  completeOnboarding(input: OnboardingInput): Promise<void>;
  setTargetDepth(targetDepth: Depth): Promise<void>;
  setDefaultCapacity(capacityDrops: number): Promise<void>;
  /** `reminderTime` is `HH:mm`, or `null` for no reminder. */
  setReminderTime(reminderTime: string | null): Promise<void>;
  setAppearance(appearance: Appearance): Promise<void>;
}

export function createProfileActions({ services, transact }: ActionContext): ProfileActions {
  return {
    completeOnboarding: ({ targetDepth, initialLevel, capacityDrops, isSyncEnabled }) =>
      transact((transaction) => {
        assertDepth(targetDepth);
        assertLevel(initialLevel);
        assertCapacity(capacityDrops);
        transaction.updateDevice({ isSyncEnabled });
        if (transaction.state.records.profile) return;

        const createdAt = transaction.getTimestamp();
        const profile: Profile = {
          id: services.idGenerator.createId(),
          targetDepth,
          initialLevel,
          capacityDefault: capacityDrops,
          reminderTime: null,
          startDate: transaction.state.nightDate,
          responseResetDate: null,
          createdAt,
          updatedAt: createdAt,
        };
        transaction.putProfile(profile);
        transaction.putRecord(BOTTLES, createInitialBottle(profile));
      }),

    setTargetDepth: (targetDepth) =>
      transact((transaction) => {
        assertDepth(targetDepth);
        transaction.updateProfile({ targetDepth });
      }),

    setDefaultCapacity: (capacityDrops) =>
      transact((transaction) => {
        assertCapacity(capacityDrops);
        transaction.updateProfile({ capacityDefault: capacityDrops });
      }),

    setReminderTime: (reminderTime) =>
      transact((transaction) => {
        if (reminderTime !== null) assertReminderTime(reminderTime);
        transaction.updateProfile({ reminderTime });
      }),

    setAppearance: (appearance) =>
      transact((transaction) => transaction.updateDevice({ appearance })),
  };
}
