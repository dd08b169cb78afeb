import { AppText } from '@kilomile/app/src/components/index.js';
import { useTheme } from '@kilomile/app/src/theme/index.js';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { DevPanel } from './DevPanel.jsx';

// Matches the media query in public/index.html.
const MIN_SIDE_BY_SIDE_WIDTH = 760;

/** Puts the panel beside the app in a wide window, and behind an edge tab on a phone. */
export function DevPanelFrame() {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {(isWide || isOpen) && (
        <ScrollView
          style={[isWide ? styles.beside : styles.above, { backgroundColor: colors.card }]}
        >
          <DevPanel />
        </ScrollView>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          hitSlop={8}
          onPress={() => setIsOpen(!isOpen)}
          style={[styles.tab, { backgroundColor: colors.assistantFill }]}
        >
          <AppText variant="micro" color="onPrimary" align="center">
            {'D\nE\nV'}
          </AppText>
        </Pressable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: { position: 'absolute', top: 0, bottom: 0, left: 410, width: 320, borderRadius: 16 },
  above: { position: 'absolute', top: 64, bottom: 96, left: 16, right: 16, borderRadius: 16 },
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: 14,
    paddingVertical: 6,
    borderRadius: 4,
  },
});
