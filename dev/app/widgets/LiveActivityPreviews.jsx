import { SectionLabel } from '@kilomile/app/src/components/index.js';
import { renderLiveActivity } from '@kilomile/app/src/services/widgets/iosLiveActivityLayout.jsx';
import { getLiveActivityColors } from '@kilomile/app/src/services/widgets/widgetColors.js';
import { LIVE_ACTIVITY_URL } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { NotificationPreview } from './NotificationPreview.jsx';
import { PreviewFrame } from './PreviewFrame.jsx';
import { evaluateLayout } from './swiftUiViews.jsx';
import { usePreviewTime } from './usePreviewTime.js';

export function LiveActivityPreviews({ content }) {
  const nowMs = usePreviewTime();
  const props = { ...content, colors: getLiveActivityColors(content.tone) };
  const regions = evaluateLayout(renderLiveActivity, props, {
    isStale: nowMs >= content.staleAtMs,
  });

  return (
    <>
      <SectionLabel>iOS lock screen and Dynamic Island</SectionLabel>
      <PreviewFrame label="Live activity" url={LIVE_ACTIVITY_URL}>
        {regions.banner}
      </PreviewFrame>
      <PreviewFrame
        label="Compact island"
        url={LIVE_ACTIVITY_URL}
        style={[styles.row, styles.compact]}
      >
        {regions.compactLeading}
        {regions.compactTrailing}
      </PreviewFrame>
      <PreviewFrame label="Expanded island" url={LIVE_ACTIVITY_URL} style={styles.expanded}>
        <View style={styles.row}>
          {regions.expandedLeading}
          {regions.expandedTrailing}
        </View>
        {regions.expandedBottom}
      </PreviewFrame>
      <SectionLabel>Android notification</SectionLabel>
      <PreviewFrame label="Ongoing notification" url={LIVE_ACTIVITY_URL}>
        <NotificationPreview content={content} nowMs={nowMs} />
      </PreviewFrame>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  compact: {
    alignSelf: 'center',
    width: 230,
    height: 37,
    paddingHorizontal: 12,
    backgroundColor: 'black',
  },
  expanded: { gap: 4, padding: 16, borderRadius: 40, backgroundColor: 'black' },
});
