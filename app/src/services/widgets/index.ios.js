import { LIVE_ACTIVITY_URL, WIDGET_URL } from '@kilomile/domain';
import { createLiveActivity, createWidget } from 'expo-widgets';
import { renderLiveActivity } from './iosLiveActivityLayout.jsx';
import { renderWidget } from './iosWidgetLayout.jsx';
import { WIDGET_NAME, getEntryStart } from './timeline.js';
import { WIDGET_COLORS_BY_TONE, getLiveActivityColors } from './widgetColors.js';

// The athlete has turned live activities off, or the app is in the background, where none can start.
const REFUSAL_CODES = ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', 'ERR_START_LIVE_ACTIVITY'];

const widget = createWidget(WIDGET_NAME, renderWidget);
const activityFactory = createLiveActivity('SessionActivity', renderLiveActivity);

export const homeWidget = {
  /** Replaces the timeline with the `entries` of `listWidgetEntries`. */
  async showEntries(entries) {
    widget.updateTimeline(
      entries.map((entry) => ({
        date: getEntryStart(entry),
        props: { ...entry, colors: WIDGET_COLORS_BY_TONE[entry.tone], url: WIDGET_URL },
      })),
    );
  },
};

// An activity outlives the app, so each call asks the system which ones exist.
export const liveActivity = {
  /** Starts or updates the activity with the `content` of `describeLiveActivity`. */
  async showContent(content) {
    const props = { ...content, colors: getLiveActivityColors(content.tone) };
    const staleDate = new Date(content.staleAtMs);
    const [activity] = activityFactory.getInstances();
    if (activity) return activity.update(props, staleDate);
    try {
      activityFactory.start(props, LIVE_ACTIVITY_URL, staleDate);
    } catch (error) {
      if (!REFUSAL_CODES.includes(error.code)) throw error;
    }
  },

  async endActivity() {
    await Promise.all(activityFactory.getInstances().map((activity) => activity.end('immediate')));
  },
};
