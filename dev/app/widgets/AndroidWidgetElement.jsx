import { Children } from 'react';
import { SvgWidget, TextWidget } from 'react-native-android-widget';
import { PreviewText } from './PreviewText.jsx';

const convertSize = (size) => (size === 'match_parent' ? '100%' : size);

function convertStyle({ backgroundGradient: gradient, ...style } = {}) {
  const { width, height, paddingHorizontal, paddingVertical, padding, ...cssStyle } = style;
  return {
    ...cssStyle,
    width: convertSize(width),
    height: convertSize(height),
    paddingInline: paddingHorizontal ?? padding,
    paddingBlock: paddingVertical ?? padding,
    backgroundImage:
      gradient && `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`,
  };
}

/** Draws an `element` of react-native-android-widget in a browser. */
export function AndroidWidgetElement({ element: { type, props } }) {
  const style = convertStyle(props.style);
  if (type === SvgWidget)
    return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} style={style} />;
  if (type === TextWidget)
    return (
      <PreviewText style={{ ...style, WebkitLineClamp: props.maxLines }}>{props.text}</PreviewText>
    );

  return (
    <div style={{ display: 'flex', flexDirection: 'column', boxSizing: 'border-box', ...style }}>
      {Children.toArray(props.children).map((child) => (
        <AndroidWidgetElement key={child.key} element={child} />
      ))}
    </div>
  );
}
