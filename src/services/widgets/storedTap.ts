import * as v from 'valibot';

import { MAX_DROPS } from '../../engine';

/** The JSON that the iOS extension writes under a tap key. The night date is in the key. */
export const StoredTapSchema = v.object({
  drops: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_DROPS)),
  source: v.picklist(['widget', 'control']),
  loggedAt: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});
