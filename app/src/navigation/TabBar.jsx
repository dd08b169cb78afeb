import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale } from '../components/index.js';
import { RADIUS, SIZES, SPACING, useTheme } from '../theme/index.js';

const ICONS_BY_TAB = {
  Today: 'today',
  Calendar: 'calendar',
  Workout: 'barbell',
  Run: 'footsteps',
  Nutrition: 'nutrition',
  Profile: 'person',
};

// A tab opens on today. Only Calendar keeps its week, until a second press or the next day.
export const TabBar = memo(function TabBar({ state, navigation }) {
  const { colors, shadows } = useTheme();

  function openTab({ key, name }, isSelected) {
    // `Screen` listens to this event, and scrolls the selected tab to its top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: name === 'Calendar' && !isSelected });
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.floating },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'lift' : 'textSecondary';
        return (
          <PressableScale
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => openTab({ key, name }, isSelected)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? ICONS_BY_TAB[name] : `${ICONS_BY_TAB[name]}-outline`}
              size={23}
              color={color}
              isScalable={false}
            />
            <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    height: SIZES.tabBar,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  // At 360 pt, equal widths would leave no space between the longest labels.
  tab: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
