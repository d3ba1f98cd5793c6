import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../services/ServicesContext';
import { UserError } from '../../../state';

export function useWebAccountOpener(): () => Promise<void> {
  const { links, subscription } = useServices();
  const runAction = useActionRunner();
  return () =>
    runAction(async () => {
      const url = subscription.webAccountUrl();
      try {
        await links.openUrl(url);
      } catch (cause) {
        throw new UserError(`Your browser didn’t open. Your account is at ${url}`, { cause });
      }
    });
}
