import type { LocalDate } from '../../engine';
import { formatCount } from '../../format';
import type { Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { useActions } from '../../state';

export function describeLog(drops: number): string {
  return drops === 0 ? 'Rest night logged' : `${formatCount(drops, 'drop')} logged`;
}

type NightLogger = (nightDate: LocalDate, drops: number) => Promise<Confirmation | void>;

/** An unchanged count gives no confirmation, so a second tap keeps the first tap's Undo. */
export function useNightLogger(): NightLogger {
  const { haptics } = useServices();
  const { logNight } = useActions();
  return async (nightDate, drops) => {
    const undo = await logNight(nightDate, drops);
    if (!undo) return;
    haptics.signalSuccess();
    return { message: describeLog(drops), undo };
  };
}
