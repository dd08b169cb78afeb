import { WIDGET_URL } from '@kilomile/domain';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { createTint } from '../../theme/colors.js';
import { WIDGET_COLORS_BY_TONE } from './widgetColors.js';

// The library draws these elements into a picture without React, so they can use no hooks.

const MIN_WIDTH_WITH_WEEK = 240;
const DIMMED_OPACITY = 0.45;
const ICON_PATHS = {
  lift: 'M3 10v4M7 7v10M17 7v10M21 10v4M7 12h10',
  run: 'M15 2.5a1.2 1.2 0 1 0 .01 0M6.5 11l2.5-3h4.5l2 3.5 3.5.5M13.5 8l-2.5 6 3.5 2.5-1 5M11 14l-2 3.5H4.5',
  ride: 'M5.5 12a4 4 0 1 0 .01 0M18.5 12a4 4 0 1 0 .01 0M5.5 16l4.5-7h6M18.5 16L15 6h-2',
  done: 'M12 3a9 9 0 1 0 .01 0M8 12.5l3 3 5-6',
  rest: 'M20 14.5A8.5 8.5 0 1 1 9.5 4a7.5 7.5 0 0 0 10.5 10.5z',
  plan: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  none: 'M9 12h6',
  flame:
    'M14 2c-.5 5 5.5 7 5.5 12.5a7.5 7.5 0 0 1-15 0c0-2 .5-3.5 1.5-5l3.5 3.5C8.5 8 10 4.5 14 2z',
};

function renderIcon(name, { size, color, isFilled = false, opacity = 1 }) {
  const paint = `fill="${isFilled ? color : 'none'}" stroke="${color}" opacity="${opacity}"`;
  const stroke = 'stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[name]}" ${paint} ${stroke}/></svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function renderText(text, style, maxLines = 1) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontWeight: '700', ...style }}
    />
  );
}

function renderStreak({ streakText, isDayActive }, { text: color, overlay }) {
  return (
    <FlexWidget style={{ ...STYLES.streak, backgroundColor: overlay }}>
      {renderIcon('flame', { size: 14, color, isFilled: isDayActive })}
      {renderText(streakText, { color, fontSize: 12, marginLeft: 3 })}
    </FlexWidget>
  );
}

function renderSession({ overline, title, detail }, { color, hasWeek }) {
  const maxLines = hasWeek ? 1 : 2;
  return (
    <FlexWidget>
      {renderText(overline.toUpperCase(), { color, fontSize: 11 })}
      {renderText(title, { color, fontSize: hasWeek ? 24 : 20, fontWeight: '800' }, maxLines)}
      {renderText(detail, { color, fontSize: hasWeek ? 13 : 12, fontWeight: '500' }, maxLines)}
    </FlexWidget>
  );
}

function renderWeek({ days }, { text: color, overlay }) {
  return (
    <FlexWidget style={STYLES.row}>
      {days.map(({ letter, icon, isToday, isDimmed }, index) => {
        const opacity = isDimmed ? DIMMED_OPACITY : 1;
        const style = isToday ? { ...STYLES.day, backgroundColor: overlay } : STYLES.day;
        return (
          <FlexWidget key={index} style={style}>
            {renderText(letter, {
              color: createTint(color, opacity),
              fontSize: 11,
              marginBottom: 3,
            })}
            {renderIcon(icon, { size: 18, color, opacity })}
          </FlexWidget>
        );
      })}
    </FlexWidget>
  );
}

function describeEntry({ overline, title, detail, streakText }) {
  return [overline, title, detail, streakText && `Streak: ${streakText}`]
    .filter(Boolean)
    .join('. ');
}

/** `width` is the widget's, in dp. */
export function renderAndroidWidget(entry, { width }) {
  const colors = WIDGET_COLORS_BY_TONE[entry.tone];
  const [from, to] = colors.gradient;
  const hasWeek = width >= MIN_WIDTH_WITH_WEEK && entry.days.length > 0;
  const session = renderSession(entry, { color: colors.text, hasWeek });

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
      accessibilityLabel={describeEntry(entry)}
      style={{ ...STYLES.root, backgroundGradient: { from, to, orientation: 'TL_BR' } }}
    >
      <FlexWidget style={STYLES.row}>
        <FlexWidget style={STYLES.column}>
          {hasWeek ? session : renderIcon(entry.icon, { size: 24, color: colors.text })}
        </FlexWidget>
        {entry.streakText !== '' && renderStreak(entry, colors)}
      </FlexWidget>
      {hasWeek ? renderWeek(entry, colors) : session}
    </FlexWidget>
  );
}

// `flex` is LinearLayout's weight, which shares the whole width only among views whose width is 0.
const STYLES = {
  root: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    padding: 14,
    borderRadius: 24,
  },
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'flex-start' },
  column: { flex: 1, width: 0 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 12,
  },
  day: { flex: 1, width: 0, alignItems: 'center', paddingVertical: 5, borderRadius: 10 },
};
