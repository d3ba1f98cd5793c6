import { AppRegistry, NativeModules } from 'react-native';
import type { WidgetInfo, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { createWidgetService } from './createWidgetService';
import type { WidgetHandler } from './types';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { WIDGET_SNAPSHOT } from '../../../test/widgetSnapshot';

// Only the native module is replaced, so the library builds and validates the widget tree.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual<{ NativeModules: typeof NativeModules }>('react-native');
  reactNative.NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  return reactNative;
});

interface WidgetNode {
  props: { text?: string; clickAction?: string; clickActionData?: object };
  children: WidgetNode[];
}

const nativeModule: jest.Mocked<{
  drawWidgetById(tree: { light: WidgetNode }): void;
  getWidgetInfo(): Promise<WidgetInfo[]>;
}> = NativeModules.AndroidWidget;

const SMALL_WIDGET: WidgetInfo = {
  widgetName: 'Tonight',
  widgetId: 1,
  width: 160,
  height: 180,
  screenInfo: { screenWidthDp: 400, screenHeightDp: 800, density: 2, densityDpi: 320 },
};
const LOGGED_SNAPSHOT = { ...WIDGET_SNAPSHOT, loggedDropsByDate: { '2027-06-10': 1 } };

const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();
const handler: jest.Mocked<WidgetHandler> = {
  getSnapshot: jest.fn(),
  logNight: jest.fn(),
};
const widgets = createWidgetService(new FakeClock());

function flattenProps(node: WidgetNode): WidgetNode['props'][] {
  return [node.props, ...node.children.flatMap(flattenProps)];
}

function listDrawnProps() {
  const tree = nativeModule.drawWidgetById.mock.lastCall?.[0];
  return tree ? flattenProps(tree.light) : [];
}

function getDrawnText() {
  return listDrawnProps()
    .flatMap(({ text }) => text ?? [])
    .join('|');
}

async function runTask(
  widgetAction: WidgetTaskHandlerProps['widgetAction'],
  target?: WidgetNode['props'],
) {
  await registerTask.mock.lastCall?.[1]()({
    ...SMALL_WIDGET,
    widgetAction,
    clickAction: target?.clickAction,
    clickActionData: JSON.stringify(target?.clickActionData),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getWidgetInfo.mockResolvedValue([SMALL_WIDGET]);
  handler.getSnapshot.mockResolvedValue(WIDGET_SNAPSHOT);
  widgets.registerHandler(handler);
});

describe('publishSnapshot', () => {
  it.each([
    ['TONIGHT|6|drops|Log 6 drops', WIDGET_SNAPSHOT],
    ['TONIGHT|1|drop|✓ Logged', LOGGED_SNAPSHOT],
    ['TONIGHT|Rest night|Log rest night', { ...WIDGET_SNAPSHOT, dropsByLogPattern: { '': 0 } }],
    ['TONIGHT|No count|Open Tawny', { ...WIDGET_SNAPSHOT, firstNightDate: '2027-05-01' }],
  ])('draws %s', async (expectedText, snapshot) => {
    await widgets.publishSnapshot(snapshot);
    expect(getDrawnText()).toBe(expectedText);
  });

  it('adds the seven nights to a wide widget', async () => {
    nativeModule.getWidgetInfo.mockResolvedValue([{ ...SMALL_WIDGET, width: 320 }]);
    await widgets.publishSnapshot(WIDGET_SNAPSHOT);
    expect(getDrawnText()).toContain('Fri|Sat|Sun|Mon|0|Tue|4|Wed|Thu');
  });
});

describe('clearStorage', () => {
  it('redraws the widget without data', async () => {
    await widgets.clearStorage();
    expect(getDrawnText()).toBe('TONIGHT|No count|Open Tawny');
  });
});

describe('the headless task', () => {
  it('draws the handler’s snapshot on a periodic update', async () => {
    await runTask('WIDGET_UPDATE');
    expect(getDrawnText()).toContain('Log 6 drops');
  });

  it('logs the night that the button showed, and redraws after the write', async () => {
    handler.logNight.mockImplementation(async () => {
      await new Promise(setImmediate);
      handler.getSnapshot.mockResolvedValue(LOGGED_SNAPSHOT);
    });
    await runTask('WIDGET_ADDED');
    await runTask(
      'WIDGET_CLICK',
      listDrawnProps().find(({ clickAction }) => clickAction === 'LOG'),
    );
    expect(handler.logNight).toHaveBeenCalledWith('2027-06-10');
    expect(getDrawnText()).toContain('Logged');
  });

  it('does not read the store for a deleted widget', async () => {
    await runTask('WIDGET_DELETED');
    expect(handler.getSnapshot).not.toHaveBeenCalled();
  });
});
