import { EMPTY_WIDGET_ENTRY } from '@kilomile/domain';
import { File, Paths } from 'expo-file-system';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { renderAndroidWidget } from './androidWidgetLayout.jsx';
import { WIDGET_NAME, findCurrentEntry } from './timeline.js';

// Android has no timeline. It starts JavaScript for each update, which picks from these entries.
const timelineFile = new File(Paths.document, 'widget-timeline.json');

function renderCurrentEntry({ width }) {
  const entries = timelineFile.exists ? JSON.parse(timelineFile.textSync()) : [EMPTY_WIDGET_ENTRY];
  return renderAndroidWidget(findCurrentEntry(entries, Date.now()), { width });
}

// At module scope, because those updates run without a screen.
registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
  renderWidget(renderCurrentEntry(widgetInfo)),
);

export const homeWidget = {
  /** Replaces the timeline with the `entries` of `listWidgetEntries`. */
  async showEntries(entries) {
    timelineFile.write(JSON.stringify(entries));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderCurrentEntry });
  },
};
