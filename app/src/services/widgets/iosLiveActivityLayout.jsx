// This function runs apart from its module; see iosWidgetLayout.jsx.
/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }] */
/* global HStack, Image, ProgressView, Spacer, Text, VStack, activityBackgroundTint, font,
   foregroundStyle, frame, labelsHidden, lineLimit, minimumScaleFactor, monospacedDigit,
   multilineTextAlignment, padding, progressViewStyle, tint */

/** `props` are the result of `describeLiveActivity`, with its `colors`. */
export function renderLiveActivity(props, environment) {
  'widget';
  const colors = props.colors;
  const symbols = { lift: 'dumbbell.fill', run: 'figure.run', ride: 'bicycle' };
  const figure = environment.isStale ? props.staleFigure : props.figure;
  const countsDown = figure.endMs !== undefined;
  const timerInterval = figure.value
    ? undefined
    : {
        lower: new Date(figure.startMs),
        upper: new Date(countsDown ? figure.endMs : props.expiresAtMs),
      };

  const renderIcon = (size) => (
    <Image systemName={symbols[props.icon]} size={size} color={colors.accent} />
  );

  const renderText = (text, size, color) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );

  // A timer takes all the width that it is offered, so it needs a frame.
  const renderFigure = (size, width) => (
    <Text
      timerInterval={timerInterval}
      countsDown={countsDown}
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(colors.accent),
        multilineTextAlignment('trailing'),
        lineLimit(1),
        minimumScaleFactor(0.6),
        frame({ width, alignment: 'trailing' }),
      ]}
    >
      {figure.value}
    </Text>
  );

  const heading = (
    <HStack spacing={6}>
      {renderIcon(13)}
      {renderText(props.heading, 13, colors.accent)}
    </HStack>
  );
  const progressText = renderText(props.progressText, 13, colors.textSecondary);

  const body = (
    <VStack alignment="leading" spacing={8}>
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={2}>
          {renderText(props.title, 19, colors.text)}
          {renderText(props.detail, 15, colors.textSecondary)}
        </VStack>
        <Spacer minLength={4} />
        <VStack alignment="trailing" spacing={0}>
          {renderFigure(32, 104)}
          {renderText(figure.label, 11, colors.textSecondary)}
        </VStack>
      </HStack>
      {(countsDown || props.progress !== null) && (
        <ProgressView
          timerInterval={countsDown ? timerInterval : undefined}
          value={countsDown ? undefined : props.progress}
          modifiers={[progressViewStyle('linear'), labelsHidden(), tint(colors.accent)]}
        />
      )}
      {props.stats.length > 0 && (
        <HStack spacing={24}>
          {props.stats.map((stat) => (
            <HStack key={stat.unit} alignment="firstTextBaseline" spacing={4}>
              {renderText(stat.value, 22, colors.text)}
              {renderText(stat.unit, 13, colors.textSecondary)}
            </HStack>
          ))}
        </HStack>
      )}
    </VStack>
  );

  const addIslandMargin = (view) => (
    <HStack modifiers={[padding({ horizontal: 8 })]}>{view}</HStack>
  );

  return {
    banner: (
      <VStack
        spacing={4}
        modifiers={[
          padding({ horizontal: 16, vertical: 14 }),
          activityBackgroundTint(colors.background),
        ]}
      >
        <HStack>
          {heading}
          <Spacer />
          {progressText}
        </HStack>
        {body}
      </VStack>
    ),
    compactLeading: renderIcon(15),
    compactTrailing: renderFigure(15, 48),
    minimal: renderIcon(13),
    expandedLeading: addIslandMargin(heading),
    expandedTrailing: addIslandMargin(progressText),
    expandedBottom: addIslandMargin(body),
  };
}
