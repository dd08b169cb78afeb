import { ASSISTANTS } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, PressableScale } from '../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../hooks/usePremium.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { GRADIENTS, RADIUS, SIZES, SPACING, createTint, useTheme } from '../../theme/index.js';
import { ChatSheet } from './ChatSheet.jsx';
import { ASSISTANT_DETAILS } from './assistantDetails.js';

const ASSISTANTS_BY_TAB = {
  Today: 'coach',
  Calendar: 'coach',
  Workout: 'coach',
  Run: 'coach',
  Nutrition: 'nutrition',
};

/** The floating button of the tab's assistant. After premium lapses, the chat stays readable. */
export const AssistantButton = memo(function AssistantButton({ tabName }) {
  const { colors } = useTheme();
  const premiumState = usePremiumState();
  const openPaywall = useOpenPaywall();
  const [openAssistant, setOpenAssistant] = useState(null);
  const tabAssistant = ASSISTANTS_BY_TAB[tabName];
  const startedSessions = useRecordList('session', ({ state }) => state === 'inProgress');
  // A set row has its fields and check box on the right, and only labels on the left.
  const isOverSetRows = tabName === 'Workout' && startedSessions.length > 0;

  function openChat() {
    const showSheet = () => setOpenAssistant(tabAssistant);
    if (premiumState === 'free') openPaywall(showSheet);
    else showSheet();
  }

  return (
    <>
      {tabAssistant && (
        <PressableScale
          aria-label={ASSISTANT_DETAILS[tabAssistant].buttonLabel}
          onPress={openChat}
          style={[
            styles.button,
            isOverSetRows && styles.compactButton,
            { boxShadow: `0 6px 18px ${createTint(colors.assistantFill, 0.4)}` },
          ]}
        >
          <LinearGradient
            colors={GRADIENTS.assistant}
            start={[0, 0]}
            end={[1, 1]}
            style={styles.gradient}
          >
            <Icon name="sparkles" size={isOverSetRows ? 22 : 26} color="onPrimary" />
          </LinearGradient>
        </PressableScale>
      )}
      {ASSISTANTS.map((assistant) => (
        <ChatSheet
          key={assistant}
          assistant={assistant}
          isOpen={openAssistant === assistant}
          onClose={() => setOpenAssistant(null)}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    marginHorizontal: SPACING.xs,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.round,
  },
  compactButton: { alignSelf: 'flex-start', width: SIZES.touchTarget, height: SIZES.touchTarget },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
