import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { LOG_CLICK_ACTION } from './android/ActionButton';
import { TonightWidget } from './android/TonightWidget';
import { ANDROID_WIDGET_NAME } from './identifiers';
import type { WidgetService, WidgetSnapshot } from './types';
import { getNightDate } from '../../engine';
import type { Clock } from '../clock';

/** A tap runs the app's JavaScript and writes to the store, so this widget stores no taps. */
export function createWidgetService(clock: Clock): WidgetService {
  function createElement(
    snapshot: WidgetSnapshot | null,
    { width, height }: WidgetInfo,
  ): ReactElement {
    const nightDate = getNightDate(clock.getNow());
    return (
      <TonightWidget snapshot={snapshot} nightDate={nightDate} width={width} height={height} />
    );
  }

  function updateAllWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
    return requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: (widgetInfo) => createElement(snapshot, widgetInfo),
    });
  }

  return {
    registerHandler(handler) {
      registerWidgetTaskHandler(async (task) => {
        const nightDate = task.clickActionData?.nightDate;
        if (task.clickAction === LOG_CLICK_ACTION && typeof nightDate === 'string') {
          await handler.logNight(nightDate);
          await updateAllWidgets(await handler.getSnapshot());
        } else if (task.widgetAction !== 'WIDGET_DELETED') {
          task.renderWidget(createElement(await handler.getSnapshot(), task.widgetInfo));
        }
      });
    },
    publishSnapshot: updateAllWidgets,
    listTaps: async () => [],
    removeTap: async () => {},
    clearStorage: () => updateAllWidgets(null),
  };
}
