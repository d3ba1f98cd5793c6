import * as v from 'valibot';

import { UnreadableDataError } from './UnreadableDataError';

export function parseStoredValue<T>(name: string, text: string, schema: v.GenericSchema<T>): T {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch (cause) {
    throw new UnreadableDataError('corrupt', `The stored value "${name}" is invalid.`, { cause });
  }
}
