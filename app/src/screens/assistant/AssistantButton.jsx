import { ASSISTANTS } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FloatingButtonContext, Icon, PressableScale } from '../../components/index.js';
import { useOpenPaywall, usePremiumState } from '../../hooks/usePremium.js';
import { GRADIENTS, RADIUS, SIZES, SPACING, createTint, useTheme } from '../../theme/index.js';
import { ChatSheet } from './ChatSheet.jsx';
import { ASSISTANT_DETAILS } from './assistantDetails.js';
import { useShownSessionId } from './hooks/useShownSessionId.js';

const OFFSCREEN_OFFSET = SIZES.floatingButton + SPACING.lg;

/** The floating button of the tab's assistant. After premium lapses, the chat stays readable. */
export const AssistantButton = memo(function AssistantButton({ tabName, sessionId }) {
  const { colors } = useTheme();
  const premiumState = usePremiumState();
  const openPaywall = useOpenPaywall();
  const [openAssistant, setOpenAssistant] = useState(null);
  const tabAssistant = tabName === 'Nutrition' ? 'nutrition' : 'coach';
  const shownSessionId = useShownSessionId(tabName, sessionId);
  const hiddenFraction = useContext(FloatingButtonContext);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: hiddenFraction.get() * OFFSCREEN_OFFSET }],
  }));

  function openChat() {
    const showSheet = () => setOpenAssistant(tabAssistant);
    if (premiumState === 'free') openPaywall(showSheet);
    else showSheet();
  }

  return (
    <>
      <Animated.View style={offsetStyle}>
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
            <Icon name="sparkles" size={22} color="onPrimary" isScalable={false} />
          </LinearGradient>
        </PressableScale>
      </Animated.View>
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
  button: { width: SIZES.floatingButton, height: SIZES.floatingButton, borderRadius: RADIUS.round },
  gradient: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
