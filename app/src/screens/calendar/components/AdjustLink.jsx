import { canAdjustSession } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Icon, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import { useIsRecording } from '../../recording/useIsRecording.js';
import { useSheetState } from '../useSheetState.js';
import { AdjustSheet } from './AdjustSheet.jsx';

/** Opens the AdjustSheet of `session`, if it can be adjusted. */
export function AdjustLink({ session, color = 'lift' }) {
  const today = useToday();
  const sheet = useSheetState();
  const isRecording = useIsRecording(session);
  if (isRecording || !canAdjustSession(session, today)) return null;

  const label = session.edits.adjustment ? 'Adjusted. Change it?' : 'Short on time or tired?';
  return (
    <>
      <PressableScale
        aria-label={label}
        onPress={() => sheet.openSheet(session)}
        style={styles.link}
      >
        <Icon name="options" size={16} color={color} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      </PressableScale>
      {sheet.value && (
        <AdjustSheet
          key={sheet.sheetKey}
          isOpen={sheet.isOpen}
          session={sheet.value}
          onClose={sheet.closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    marginVertical: -SPACING.md,
  },
});
