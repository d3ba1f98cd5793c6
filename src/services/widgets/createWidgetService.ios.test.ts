import { ExtensionStorage } from '@bacons/apple-targets';

import { createWidgetService } from './createWidgetService';
import { WIDGET_SNAPSHOT } from '../../../test/widgetSnapshot';
import { systemClock } from '../clock';
import { storageModule } from '../storageModule';

jest.mock('../storageModule', () => ({ storageModule: { excludeAppGroupFromBackup: jest.fn() } }));

const STORED_TAP = { drops: 6, source: 'control', loggedAt: 1_812_657_600_000 };

const defaults = new Map<string, string>();
jest
  .spyOn(ExtensionStorage.prototype, 'get')
  .mockImplementation((key) => defaults.get(key) ?? null);
jest
  .spyOn(ExtensionStorage.prototype, 'set')
  .mockImplementation((key, value) => void defaults.set(key, String(value)));
jest
  .spyOn(ExtensionStorage.prototype, 'remove')
  .mockImplementation((key) => void defaults.delete(key));
const reloadWidget = jest.spyOn(ExtensionStorage, 'reloadWidget');

const widgets = createWidgetService(systemClock);

function writeTap(nightDate: string, json = JSON.stringify(STORED_TAP)) {
  defaults.set(`tap.${nightDate}`, json);
}

beforeEach(async () => {
  defaults.clear();
  reloadWidget.mockClear();
  await widgets.publishSnapshot(WIDGET_SNAPSHOT);
});

it('stores the snapshot as JSON and reloads the widgets', () => {
  expect(defaults.get('snapshot')).toBe(JSON.stringify(WIDGET_SNAPSHOT));
  expect(reloadWidget).toHaveBeenCalledTimes(1);
});

it('excludes the App Group from the device backup', () => {
  expect(storageModule.excludeAppGroupFromBackup).toHaveBeenCalledWith('group.app.tawny');
});

it.each(['2027-06-10', '2027-06-19'])('lists a tap on %s', async (nightDate) => {
  writeTap(nightDate);
  expect(await widgets.listTaps()).toEqual([{ ...STORED_TAP, nightDate }]);
});

it('still lists an unmerged tap after a snapshot for later nights', async () => {
  writeTap('2027-06-10');
  await widgets.publishSnapshot({ ...WIDGET_SNAPSHOT, firstNightDate: '2027-09-01' });
  expect(await widgets.listTaps()).toHaveLength(1);
});

it.each(['{"drops":', JSON.stringify({ ...STORED_TAP, drops: 13 })])(
  'ignores the invalid tap %s',
  async (json) => {
    writeTap('2027-06-10', json);
    expect(await widgets.listTaps()).toEqual([]);
  },
);

it('removes the tap of one night', async () => {
  writeTap('2027-06-10');
  writeTap('2027-06-11');
  await widgets.removeTap('2027-06-10');
  expect(await widgets.listTaps()).toMatchObject([{ nightDate: '2027-06-11' }]);
});

it('clears every key', async () => {
  writeTap('2027-06-12');
  await widgets.clearStorage();
  expect(defaults.size).toBe(0);
});
