// Publishes a timeline through the platform's adapter, and renders what reaches the native side.
import { runInNewContext } from 'node:vm';
import { createDueFields } from '@dayleaf/core';
import * as swiftUi from '@expo/ui/swift-ui';
import * as swiftUiModifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { NativeModules, Platform } from 'react-native';
import { createTestDatabase } from '@/dev/testing/createTestDatabase';
import { androidAlarmClock } from '@/modules/alarm-clock';
import { createEntity } from '@/services/commands/entities';
import { createWidgetTimeline } from '@/services/widgets/createWidgetTimeline';
import {
  createEmptySources,
  loadWidgetSources,
  WidgetNotices,
} from '@/services/widgets/widgetSources';
import { Colors } from '@/shared/constants/colors';
import { createNativeWidgetPublisher } from '../widgets';

jest.mock('@/modules/alarm-clock', () => ({
  androidAlarmClock: { scheduleClockTask: jest.fn(), grantWidgetImagesToLauncher: jest.fn() },
}));
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn((name, layoutSource) => ({
    name,
    layoutSource,
    updateTimeline: jest.fn(),
  })),
}));
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 220 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const TODAY = '2027-03-01';
const WIDGET_NAMES = ['TodayWidget', 'CalendarWidget', 'QuickAddWidget'];

/** Evaluates the layout's source text as the extension does, so a reference to module scope throws. */
function renderIosWidget(name, colorScheme) {
  const widget = jest
    .mocked(createWidget)
    .mock.results.findLast(({ value }) => value.name === name).value;
  const createNode = (_type, props) => props;
  const globals = { ...swiftUi, ...swiftUiModifiers, _jsx: createNode, _jsxs: createNode };
  const [{ props }] = widget.updateTimeline.mock.lastCall[0];
  return runInNewContext(`(${widget.layoutSource})`, globals)(props, {
    colorScheme,
    widgetFamily: 'systemLarge',
  });
}

function renderAndroidWidget(name, colorScheme) {
  const [trees] = NativeModules.AndroidWidget.drawWidgetById.mock.calls.findLast(
    (call) => call[1] === name,
  );
  return trees[colorScheme];
}

function renderWidget(name, colorScheme = 'light') {
  return JSON.stringify(
    (Platform.OS === 'ios' ? renderIosWidget : renderAndroidWidget)(name, colorScheme),
  );
}

async function publishDueTodo() {
  const database = await createTestDatabase();
  const todo = await createEntity(database, 'item', {
    type: 'todo',
    title: 'Renew passport',
    ...createDueFields(TODAY, null, 'UTC'),
  });
  await createNativeWidgetPublisher().publishTimeline(
    createWidgetTimeline(await loadWidgetSources(database, TODAY, 'UTC')),
  );
  return todo;
}

it("links a row of today's overview to its item", async () => {
  const { id } = await publishDueTodo();

  expect(renderWidget('TodayWidget')).toMatch(new RegExp(`dayleaf://items/${id}.*Renew passport`));
});

it.each([
  ['TodayWidget', 'dayleaf://'],
  ['CalendarWidget', 'dayleaf://plan/calendar'],
  ['QuickAddWidget', 'dayleaf://quick-add'],
])('links %s to %s', async (name, expectedUrl) => {
  await publishDueTodo();

  expect(renderWidget(name)).toContain(`"${expectedUrl}"`);
});

it.each(['light', 'dark'])('marks the calendar in the %s theme', async (colorScheme) => {
  await publishDueTodo();

  expect(renderWidget('CalendarWidget', colorScheme)).toContain(Colors[colorScheme].info.slice(1));
});

it.each(WIDGET_NAMES)('renders the signed-out state of %s', async (name) => {
  const timeline = createWidgetTimeline(createEmptySources(TODAY, 'UTC', WidgetNotices.signedOut));

  await createNativeWidgetPublisher().publishTimeline(timeline);

  expect(renderWidget(name)).toContain('Sign in');
});

if (Platform.OS === 'android') {
  it('requests a redraw at the next midnight', async () => {
    await publishDueTodo();

    expect(androidAlarmClock.scheduleClockTask).toHaveBeenLastCalledWith(
      Date.parse('2027-03-02T00:00:00Z'),
    );
  });
} else {
  it('publishes no null, which a property list cannot hold', async () => {
    await publishDueTodo();

    const timelines = jest
      .mocked(createWidget)
      .mock.results.map(({ value }) => value.updateTimeline.mock.calls);
    expect(JSON.stringify(timelines)).not.toContain('null');
  });
}
