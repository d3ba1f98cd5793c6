import type { BrowserServices } from './createBrowserServices';
import { getNightDate } from '../../src/engine';
import type { WidgetTap } from '../../src/services/widgets/types';
import type { AppActions } from '../../src/state';
import type { DevSection } from '../menu/commands';

/** Menu sections that drive the preview's stand-ins for the phone's integrations. */
export function createFakeServiceSections(services: BrowserServices): DevSection[] {
  const { clock, cloud, health, reminders, storage, widgets } = services;
  const { quotaByteCount } = cloud;

  /** Changes a stand-in as if the user had left the app to do so. */
  function updateFake<T extends object>(fake: T, fields: Partial<T>): void {
    Object.assign(fake, fields);
    clock.emitForeground();
  }

  function tapWidget(source: WidgetTap['source']): string {
    const tap = widgets.simulateTap(clock.getNow(), source);
    clock.emitForeground();
    return tap ? `The ${source} logged tonight.` : `The ${source} has nothing to log.`;
  }

  async function replacePhone(actions: AppActions): Promise<void> {
    await storage.multiRemove(await storage.getAllKeys());
    await actions.reloadData();
  }

  return [
    {
      title: 'Widgets and reminders',
      commands: {
        'Tap widget': () => tapWidget('widget'),
        'Tap control': () => tapWidget('control'),
        'Tap reminder’s Log': () => reminders.emitLogAction(getNightDate(clock.getNow())),
        'Allow notifications': () => updateFake(reminders, { isPermissionGranted: true }),
        'Refuse notifications': () => updateFake(reminders, { isPermissionGranted: false }),
      },
    },
    {
      title: 'Health',
      commands: {
        'Health allowed': () => updateFake(health, { access: 'granted' }),
        'Health denied': () => updateFake(health, { access: 'denied' }),
        'Health unavailable': () => updateFake(health, { access: 'unavailable' }),
      },
    },
    {
      title: 'Cloud',
      commands: {
        'Cloud available': () => updateFake(cloud, { isAvailable: true, quotaByteCount }),
        'Cloud unavailable': () => updateFake(cloud, { isAvailable: false }),
        'Cloud full': () => {
          cloud.quotaByteCount = 0;
          cloud.emitChange('quotaExceeded');
        },
        'Change account': () => cloud.emitChange('accountChange'),
        'New phone': replacePhone,
      },
    },
  ];
}
