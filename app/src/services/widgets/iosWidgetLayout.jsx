// Babel turns a function with the 'widget' directive into a string, which the widget extension
// evaluates on its own. So it can use only its arguments, and the views and modifiers of
// @expo/ui/swift-ui, which are globals there.
/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }] */
/* global HStack, Image, Spacer, Text, VStack, accessibilityElement, accessibilityHidden,
   background, clipShape, containerBackground, font, foregroundStyle, frame, kerning, lineLimit,
   minimumScaleFactor, opacity, padding, textCase, widgetURL */

/** `props` are a widget entry with its `colors` and `url`, or empty for the system's placeholder. */
export function renderWidget(props, environment) {
  'widget';
  const colors = props.colors;
  if (!colors) {
    const style = { type: 'hierarchical', style: 'quaternary' };
    return (
      <VStack modifiers={[containerBackground(style, 'widget')]}>
        <Text>Kilomile</Text>
      </VStack>
    );
  }

  const symbols = {
    lift: 'dumbbell.fill',
    run: 'figure.run',
    ride: 'bicycle',
    done: 'checkmark.circle.fill',
    rest: 'moon.fill',
    plan: 'calendar',
    none: 'minus',
  };
  const hasWeek = environment.widgetFamily === 'systemMedium' && props.days.length > 0;
  // StandBy removes the background, and draws the rest on black.
  const textColor = environment.showsContainerBackground ? colors.text : 'white';
  const gradient = {
    type: 'linearGradient',
    colors: colors.gradient,
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };

  const streak = props.streakText !== '' && (
    <HStack
      spacing={4}
      modifiers={[
        padding({ horizontal: 8, vertical: 4 }),
        background(colors.overlay),
        clipShape('capsule'),
      ]}
    >
      <Image systemName={props.isDayActive ? 'flame.fill' : 'flame'} size={12} />
      <Text modifiers={[font({ size: 12, weight: 'bold' }), lineLimit(1)]}>{props.streakText}</Text>
    </HStack>
  );

  const session = (
    <VStack alignment="leading" spacing={1}>
      <Text
        modifiers={[
          font({ size: 11, weight: 'semibold' }),
          textCase('uppercase'),
          kerning(0.4),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {props.overline}
      </Text>
      <Text
        modifiers={[
          font({ size: hasWeek ? 24 : 20, weight: 'heavy' }),
          lineLimit(hasWeek ? 1 : 2),
          minimumScaleFactor(0.7),
        ]}
      >
        {props.title}
      </Text>
      <Text
        modifiers={[
          font({ size: hasWeek ? 13 : 12, weight: 'medium' }),
          lineLimit(hasWeek ? 1 : 2),
          minimumScaleFactor(0.8),
        ]}
      >
        {props.detail}
      </Text>
    </VStack>
  );

  const week = (
    <HStack spacing={0} modifiers={[accessibilityHidden(true)]}>
      {props.days.map((day, index) => (
        <VStack
          key={index}
          spacing={3}
          modifiers={[
            frame({ maxWidth: Infinity }),
            padding({ vertical: 5 }),
            background(day.isToday ? colors.overlay : 'clear'),
            clipShape('roundedRectangle', 10),
            opacity(day.isDimmed ? 0.45 : 1),
          ]}
        >
          <Text modifiers={[font({ size: 11, weight: 'bold' })]}>{day.letter}</Text>
          <Image systemName={symbols[day.icon]} size={15} modifiers={[frame({ height: 18 })]} />
        </VStack>
      ))}
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        foregroundStyle(textColor),
        accessibilityElement('combine'),
        containerBackground(gradient, 'widget'),
        widgetURL(props.url),
      ]}
    >
      <HStack alignment="top">
        {hasWeek ? session : <Image systemName={symbols[props.icon]} size={20} />}
        <Spacer minLength={0} />
        {streak}
      </HStack>
      <Spacer minLength={0} />
      {hasWeek ? week : session}
    </VStack>
  );
}
