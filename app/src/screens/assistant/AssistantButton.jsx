import { ASSISTANTS } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FloatingButtonContext, Icon, PressableScale } from '../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../hooks/usePremium.js';
import { GRADIENTS, RADIUS, SIZES, SPACING, createTint, useTheme } from '../../theme/index.js';
import { ChatSheet } from './ChatSheet.jsx';
import { ASSISTANT_DETAILS } from './assistantDetails.js';
import { useShownSessionId } from './hooks/useShownSessionId.js';

const ASSISTANTS_BY_TAB = {
  Today: 'coach',
  Calendar: 'coach',
  Workout: 'coach',
  Run: 'coach',
  Nutrition: 'nutrition',
};

// Leaves a sliver in the screen's margin, which can still be pressed.
const ASIDE_OFFSET = SIZES.floatingButton + 2;

/** The floating button of the tab's assistant. After premium lapses, the chat stays readable. */
export const AssistantButton = memo(function AssistantButton({ tabName, sessionId }) {
  const { colors } = useTheme();
  const premiumState = usePremiumState();
  const openPaywall = useOpenPaywall();
  const [openAssistant, setOpenAssistant] = useState(null);
  const tabAssistant = ASSISTANTS_BY_TAB[tabName];
  const shownSessionId = useShownSessionId(tabName, sessionId);
  const isAside = useContext(FloatingButtonContext);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isAside.get() ? ASIDE_OFFSET : 0) }],
  }));

  function openChat() {
    const showSheet = () => setOpenAssistant(tabAssistant);
    if (premiumState === 'free') openPaywall(showSheet);
    else showSheet();
  }

  return (
    <>
      {tabAssistant && (
        <Animated.View style={[styles.position, offsetStyle]}>
          <PressableScale
            aria-label={ASSISTANT_DETAILS[tabAssistant].buttonLabel}
            onPress={openChat}
            style={[
              styles.button,
              { boxShadow: `0 6px 18px ${createTint(colors.assistantFill, 0.4)}` },
            ]}
          >
            <LinearGradient
              colors={GRADIENTS.assistant}
              start={[0, 0]}
              end={[1, 1]}
              style={styles.gradient}
            >
              <Icon name="sparkles" size={22} color="onPrimary" />
            </LinearGradient>
          </PressableScale>
        </Animated.View>
      )}
      {ASSISTANTS.map((assistant) => (
        <ChatSheet
          key={assistant}
          assistant={assistant}
          sessionId={shownSessionId}
          isOpen={openAssistant === assistant}
          onClose={() => setOpenAssistant(null)}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  position: { alignSelf: 'flex-end', marginHorizontal: SPACING.xs, marginBottom: SPACING.sm },
  button: { width: SIZES.floatingButton, height: SIZES.floatingButton, borderRadius: RADIUS.round },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
