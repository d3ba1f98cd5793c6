import type { LocalDate, LoggedNight } from '../../engine';
import { formatCount, formatDate } from '../../format';
import type { Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectNightDate, useActions, useAppState } from '../../state';

export function describeLog({ nightDate, drops }: LoggedNight, tonight: LocalDate): string {
  const amount = drops === 0 ? 'Rest night' : formatCount(drops, 'drop');
  return nightDate === tonight
    ? `${amount} logged`
    : `${amount} logged for ${formatDate(nightDate)}`;
}

type NightLogger = (nightDate: LocalDate, drops: number) => Promise<Confirmation | void>;

/** An unchanged count gives no confirmation, so a second tap keeps the first tap's Undo. */
export function useNightLogger(): NightLogger {
  const { haptics } = useServices();
  const { logNight } = useActions();
  const tonight = useAppState(selectNightDate);
  return async (nightDate, drops) => {
    const undo = await logNight(nightDate, drops);
    if (!undo) return;
    haptics.signalSuccess();
    return { message: describeLog({ nightDate, drops }, tonight), undo };
  };
}
