import { describeOngoingNotification, formatDuration } from '@kilomile/domain';
import { PreviewText } from './PreviewText.jsx';

// Android's chronometer goes on below zero.
function formatChronometer({ startMs, endMs }, nowMs) {
  if (startMs === undefined) return '';
  const durationSec = Math.round((endMs ? endMs - nowMs : nowMs - startMs) / 1000);
  return ` • ${durationSec < 0 ? '−' : ''}${formatDuration(Math.abs(durationSec))}`;
}

/** Android's standard template, in its dark theme. */
export function NotificationPreview({ content, nowMs }) {
  const { subtitle, title, body } = describeOngoingNotification(content);
  const progressFill = `linear-gradient(to right, #a8c7fa ${content.progress * 100}%, #47484d 0)`;

  return (
    <div style={{ display: 'grid', gap: 6, padding: 16, background: '#2b2d31', color: '#c4c6d0' }}>
      <PreviewText style={{ fontSize: 12, WebkitLineClamp: 1 }}>
        {`Kilomile • ${subtitle}${formatChronometer(content.figure, nowMs)}`}
      </PreviewText>
      <PreviewText style={{ fontSize: 16, fontWeight: 600, color: '#f2f2f7' }}>{title}</PreviewText>
      <PreviewText style={{ fontSize: 14, WebkitLineClamp: 1 }}>{body}</PreviewText>
      {content.progress !== null && <div style={{ height: 4, background: progressFill }} />}
    </div>
  );
}
