import Ionicons from '@expo/vector-icons/Ionicons';
import { clampNumber, formatDuration } from '@kilomile/domain';
import { Children } from 'react';
import { jsx, jsxs } from 'react/jsx-runtime';
import { PreviewText } from './PreviewText.jsx';
import { SWIFT_UI_MODIFIERS } from './swiftUiModifiers.js';
import { usePreviewTime } from './usePreviewTime.js';

// Browser stand-ins for the SwiftUI views that the iOS layouts use.

const ALIGNMENTS = {
  leading: 'start',
  top: 'start',
  trailing: 'end',
  firstTextBaseline: 'baseline',
};
const ICONS_BY_SYMBOL = {
  'dumbbell.fill': 'barbell',
  'figure.run': 'walk',
  'checkmark.circle.fill': 'checkmark-circle',
  'moon.fill': 'moon',
  'flame.fill': 'flame',
  flame: 'flame-outline',
  minus: 'remove',
};

const mergeModifiers = (modifiers = []) => Object.assign({}, ...modifiers);

function renderStack({ alignment, spacing = 8, modifiers, children }, axisStyle) {
  const alignItems = ALIGNMENTS[alignment] ?? 'center';
  const style = { display: 'flex', alignItems, gap: spacing, minWidth: 0, ...axisStyle };
  return <div style={{ ...style, ...mergeModifiers(modifiers) }}>{children}</div>;
}

// In SwiftUI, a row with a spacer makes the column around it as wide as possible.
function VStack(props) {
  const hasRow = Children.toArray(props.children).some((child) => child.type === HStack);
  const width = hasRow ? '100%' : undefined;
  return renderStack(props, { flexDirection: 'column', boxSizing: 'border-box', width });
}

// A clipped row is a pill, which keeps its own size.
function HStack(props) {
  const isPill = 'borderRadius' in mergeModifiers(props.modifiers);
  return renderStack(props, isPill ? { flexShrink: 0 } : { alignSelf: 'stretch' });
}

function Spacer({ minLength = 8 }) {
  return <div style={{ flex: `1 0 ${minLength}px` }} />;
}

function Image({ systemName, size, color = 'currentColor', modifiers }) {
  return (
    <div style={{ display: 'flex', alignItems: 'center', ...mergeModifiers(modifiers) }}>
      <Ionicons name={ICONS_BY_SYMBOL[systemName] ?? systemName} size={size * 1.2} color={color} />
    </div>
  );
}

function TimerValue({ timerInterval: { lower, upper }, countsDown }) {
  const nowMs = clampNumber(usePreviewTime(), Number(lower), Number(upper));
  return formatDuration(Math.round((countsDown ? upper - nowMs : nowMs - lower) / 1000));
}

function Text({ modifiers, children, ...timerProps }) {
  return (
    <PreviewText style={mergeModifiers(modifiers)}>
      {timerProps.timerInterval ? <TimerValue {...timerProps} /> : children}
    </PreviewText>
  );
}

function ProgressView({ value, timerInterval, modifiers }) {
  const nowMs = usePreviewTime();
  const fraction =
    value ?? (timerInterval.upper - nowMs) / (timerInterval.upper - timerInterval.lower);
  const background = `linear-gradient(to right, currentColor ${fraction * 100}%, #7878805c 0)`;
  const style = { alignSelf: 'stretch', height: 4, borderRadius: 2, background };
  return <div style={{ ...style, ...mergeModifiers(modifiers) }} />;
}

const GLOBALS = {
  ...SWIFT_UI_MODIFIERS,
  ...{ HStack, Image, ProgressView, Spacer, Text, VStack },
  _jsx: jsx,
  _jsxs: jsxs,
  _jsxDEV: (type, props, key, isStatic) => (isStatic ? jsxs : jsx)(type, props, key),
  _jsxFileName: 'widget',
};

/** Evaluates the serialised `layout` as the widget extension does, with the stand-ins as its globals. */
export function evaluateLayout(layout, props, environment) {
  const createLayout = new Function(...Object.keys(GLOBALS), `return ${layout}`);
  return createLayout(...Object.values(GLOBALS))(props, environment);
}
