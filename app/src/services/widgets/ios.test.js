import { runInNewContext } from 'node:vm';
import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import {
  REST_TIMER,
  buildRunActivity,
  buildWidgetEntry,
  buildWorkoutActivity,
} from '@kilomile/test/factories/widgets.js';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { homeWidget, liveActivity } from './index.ios.js';

// As in the widget extension, each view of @expo/ui then returns a native view's name and props.
jest.mock('expo', () => ({
  requireNativeModule: () => ({}),
  requireNativeView: (moduleName, viewName) => viewName,
}));
jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })),
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
}));

const [[, widgetLayout]] = createWidget.mock.calls;
const [[, activityLayout]] = createLiveActivity.mock.calls;
const [{ value: widget }] = createWidget.mock.results;
const [{ value: activityFactory }] = createLiveActivity.mock.results;

/** Runs the serialised `layout` in a new context, which has only the extension's globals. */
function runInIsolation(layout, props, environment) {
  const createNode = (type, nodeProps) => type(nodeProps);
  const runtime = { _jsx: createNode, _jsxs: createNode, _jsxDEV: createNode, _jsxFileName: '' };
  return runInNewContext(`(${layout})`, { ...views, ...modifiers, ...runtime })(props, environment);
}

/** Returns the texts under `node`, with 'timer' for each that the system ticks. */
function listTexts(node) {
  if (!node) return [];
  if (node.type === 'TextView') return [node.props.timerInterval ? 'timer' : node.props.text];
  return [node.props.children].flat(2).flatMap(listTexts);
}

async function renderWidget(widgetFamily) {
  await homeWidget.showEntries([buildWidgetEntry()]);
  const [[{ props }]] = widget.updateTimeline.mock.lastCall;
  return runInIsolation(widgetLayout, props, { widgetFamily, showsContainerBackground: true });
}

async function renderActivity(content, environment = { isStale: false }) {
  await liveActivity.showContent(content);
  const [props] = activityFactory.start.mock.lastCall;
  return runInIsolation(activityLayout, JSON.parse(JSON.stringify(props)), environment);
}

function failStart(code) {
  activityFactory.start.mockImplementationOnce(() => {
    throw Object.assign(new Error(code), { code });
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  activityFactory.getInstances.mockReturnValue([]);
});

describe('apart from its module', () => {
  test.each([
    ['systemSmall', ['5 days', 'Monday', 'Easy run', '5 km · Zone 2']],
    ['systemMedium', ['Monday', 'Easy run', '5 km · Zone 2', '5 days', 'M', 'T']],
  ])('the widget draws its %s family', async (widgetFamily, expectedTexts) => {
    expect(listTexts(await renderWidget(widgetFamily))).toEqual(expectedTexts);
  });

  test('the widget links to today’s session', async () => {
    const { props } = await renderWidget('systemSmall');

    expect(props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'kilomile://today' });
  });

  test('the widget draws a placeholder without props', () => {
    expect(listTexts(runInIsolation(widgetLayout, {}, {}))).toEqual(['Kilomile']);
  });

  test('the live activity draws the next set and the rest', async () => {
    const { banner } = await renderActivity(buildWorkoutActivity({ restTimer: REST_TIMER }));

    expect(listTexts(banner).join(' | ')).toBe(
      'Upper body | 0 of 5 sets | Bench press | Set 1 of 3 · 60 kg × 8 | timer | rest',
    );
  });

  test('the live activity replaces the countdown once it is stale', async () => {
    const content = buildWorkoutActivity({ restTimer: REST_TIMER });

    const { compactTrailing } = await renderActivity(content, { isStale: true });

    expect(listTexts(compactTrailing)).toEqual(['Go']);
  });

  test('the live activity draws a run’s distance and pace', async () => {
    const { expandedBottom } = await renderActivity(buildRunActivity());

    expect(listTexts(expandedBottom).slice(-4)).toEqual(['1.20', 'km', '5:00', '/km']);
  });
});

test('starts a timeline entry at local midnight', async () => {
  await homeWidget.showEntries([buildWidgetEntry({ date: '2027-01-05' })]);

  expect(widget.updateTimeline.mock.lastCall).toMatchObject([[{ date: new Date(2027, 0, 5) }]]);
});

test('updates the activity that exists, also one from before a restart', async () => {
  const activity = { update: jest.fn() };
  activityFactory.getInstances.mockReturnValue([activity]);

  await liveActivity.showContent(buildWorkoutActivity({ restTimer: REST_TIMER }));

  expect(activity.update).toHaveBeenCalledWith(expect.anything(), new Date('2027-01-04T09:01:30Z'));
  expect(activityFactory.start).not.toHaveBeenCalled();
});

test('removes an ended activity from the lock screen at once', async () => {
  const activity = { end: jest.fn() };
  activityFactory.getInstances.mockReturnValue([activity]);

  await liveActivity.endActivity();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('does not fail when the athlete has turned live activities off', async () => {
  failStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');

  await expect(liveActivity.showContent(buildWorkoutActivity())).resolves.toBeUndefined();
});

test('rejects with any other error from the start', async () => {
  failStart('ERR_ARGUMENT_CAST');

  await expect(liveActivity.showContent(buildWorkoutActivity())).rejects.toThrow(
    'ERR_ARGUMENT_CAST',
  );
});
