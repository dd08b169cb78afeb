import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN, SPACING } from '../../theme/index.js';
import { SyncRefreshControl } from '../feedback/SyncRefreshControl.jsx';
import { ScreenFooter } from './ScreenFooter.jsx';
import { ScreenFrame } from './ScreenFrame.jsx';
import { ScrollEdge } from './ScrollEdge.jsx';
import { useBottomInset } from './useBottomInset.js';
import { useScrollEdges } from './useScrollEdges.js';

/**
 * A scrolling screen. `header` stays at the top, and `footer` above the home bar or the keyboard.
 * `isRefreshable` adds pull to refresh, which syncs.
 */
export function Screen({
  header,
  footer,
  backdrop,
  isRefreshable = false,
  contentStyle,
  scrollRef,
  children,
}) {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollProps, hasContentAbove, hasContentBelow } = useScrollEdges();
  const ownScrollRef = useRef(null);
  const scrollViewRef = scrollRef ?? ownScrollRef;
  useScrollToTop(scrollViewRef);

  return (
    <ScreenFrame backdrop={backdrop}>
      {header}
      {header && hasContentAbove && <ScrollEdge />}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.lg : bottomInset },
          contentStyle,
        ]}
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && hasContentBelow && <ScrollEdge />}
      {footer && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
