import { useState } from 'react';

import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { UserError } from '../../state';

interface FormRequest {
  isRunning: boolean;
  error: UserError | null;
  clearError(): void;
  runRequest(request: () => Promise<Confirmation | void>): Promise<void>;
}

/** Runs one request at a time, and keeps its `UserError` to be shown beside the field. */
export function useFormRequest(): FormRequest {
  const runAction = useActionRunner();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<UserError | null>(null);
  return {
    isRunning,
    error,
    clearError: () => setError(null),
    runRequest: (request) =>
      runAction(async () => {
        setError(null);
        setIsRunning(true);
        try {
          return await request();
        } catch (requestError) {
          if (!(requestError instanceof UserError)) throw requestError;
          setError(requestError);
        } finally {
          setIsRunning(false);
        }
      }),
  };
}
