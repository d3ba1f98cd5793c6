import type { WidgetActions } from './widgetActions';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { ActionContext } from '../store/actionContext';
import { reportEffectError, startEffectTask } from '../store/startEffectTask';

/** Keeps the widgets' snapshot current, and merges their taps at launch and on each foreground. */
export function startWidgetEffect(context: ActionContext, actions: WidgetActions): Unsubscribe {
  // The task is deferred, but the screen should show a tapped night as logged at once.
  const mergeImmediately = (): void => void actions.mergeWidgetTaps().catch(reportEffectError);
  mergeImmediately();
  const unsubscribe = context.services.lifecycle.addForegroundListener(mergeImmediately);

  const task = startEffectTask(
    context,
    (state) => [state.records, state.healthEvents, state.device.planRebuild, state.nightDate],
    actions.updateWidgets,
  );
  return () => {
    unsubscribe();
    task.stop();
  };
}

/** Makes an effect's transactions wait for the taps, so it never takes a tapped night as missed. */
export function runAfterWidgetTaps(
  startEffect: (context: ActionContext) => Unsubscribe,
): (context: ActionContext, actions: WidgetActions) => Unsubscribe {
  return (context, { mergeWidgetTaps }) =>
    startEffect({
      ...context,
      async transact(edit) {
        await mergeWidgetTaps();
        return context.transact(edit);
      },
    });
}
