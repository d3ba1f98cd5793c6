/** A refused action. `message` is written for the user, and nothing has changed. */
export class UserError extends Error {
  override name = 'UserError';
}

/** A failed write. The same action can be retried. */
export class SaveError extends UserError {
  override name = 'SaveError';

  constructor(cause: unknown) {
    super('That didn’t save. Check your phone has free space, then try again.', { cause });
  }
}

export function throwSaveError(cause: unknown): never {
  throw new SaveError(cause);
}
