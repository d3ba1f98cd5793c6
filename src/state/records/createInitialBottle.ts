import type { Bottle, Profile } from './schemas';

export function createInitialBottle(profile: Profile): Bottle {
  return {
    id: profile.id,
    startedAt: profile.createdAt,
    startNightDate: profile.startDate,
    capacityDrops: profile.capacityDefault,
    adjustmentDrops: 0,
    isInitial: true,
    updatedAt: profile.createdAt,
    deletedAt: null,
  };
}
