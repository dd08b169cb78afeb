/** Returns the SVG attributes of a layer. An outline separates a limb from what is behind it. */
export function getLayerPaint({ color, isOutlined, isTranslucent }, colors) {
  const fill = colors[color];
  if (isTranslucent) return { fill, fillOpacity: 0.16, stroke: fill, strokeWidth: 1.7 };
  if (isOutlined) return { fill, stroke: colors.figureOutline, strokeWidth: 0.6 };
  return { fill };
}
