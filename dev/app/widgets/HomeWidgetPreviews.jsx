import { Row, SectionLabel } from '@kilomile/app/src/components/index.js';
import { renderAndroidWidget } from '@kilomile/app/src/services/widgets/androidWidgetLayout.jsx';
import { renderWidget } from '@kilomile/app/src/services/widgets/iosWidgetLayout.jsx';
import { findCurrentEntry } from '@kilomile/app/src/services/widgets/timeline.js';
import { WIDGET_COLORS_BY_TONE } from '@kilomile/app/src/services/widgets/widgetColors.js';
import { WIDGET_URL } from '@kilomile/domain';
import { useDevStore } from '../devStore.js';
import { AndroidWidgetElement } from './AndroidWidgetElement.jsx';
import { PreviewFrame } from './PreviewFrame.jsx';
import { evaluateLayout } from './swiftUiViews.jsx';
import { usePreviewTime } from './usePreviewTime.js';

const SMALL = { name: 'Small', widgetFamily: 'systemSmall', size: { width: 158, height: 158 } };
const WIDE = { name: 'Wide', widgetFamily: 'systemMedium', size: { width: 338, height: 158 } };

export function HomeWidgetPreviews() {
  const entries = useDevStore((state) => state.widgetEntries);
  const entry = findCurrentEntry(entries, usePreviewTime());
  const props = { ...entry, colors: WIDGET_COLORS_BY_TONE[entry.tone] };

  return (
    <>
      <SectionLabel>Home screen: iOS, then Android</SectionLabel>
      {[SMALL, WIDE].map(({ name, widgetFamily, size }) => (
        <Row key={name} isWrapping>
          <PreviewFrame label={`${name} iOS widget`} url={WIDGET_URL} style={size}>
            {evaluateLayout(renderWidget, props, { widgetFamily, showsContainerBackground: true })}
          </PreviewFrame>
          <PreviewFrame label={`${name} Android widget`} url={WIDGET_URL} style={size}>
            <AndroidWidgetElement element={renderAndroidWidget(entry, size)} />
          </PreviewFrame>
        </Row>
      ))}
    </>
  );
}
