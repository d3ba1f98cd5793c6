export type UnreadableCause = 'corrupt' | 'readFailure' | 'newerVersion';

export class UnreadableDataError extends Error {
  override name = 'UnreadableDataError';
  readonly unreadableCause: UnreadableCause;

  constructor(unreadableCause: UnreadableCause, message: string, options?: ErrorOptions) {
    super(message, options);
    this.unreadableCause = unreadableCause;
  }
}
