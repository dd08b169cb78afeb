import { AppText, ListRow } from '../../../components/index.js';

/** A ListRow that ends in a large `figure`, or in a chevron if that is null. */
export function FigureRow({ title, subtitle, figure, color, ...rowProps }) {
  const trailing = (
    <AppText variant="figureSmall" color={color} maxFontSizeMultiplier={1.3}>
      {figure}
    </AppText>
  );

  return (
    <ListRow
      aria-label={[title, figure, subtitle].filter(Boolean).join(', ')}
      color={color}
      title={title}
      subtitle={subtitle}
      trailing={figure ? trailing : undefined}
      {...rowProps}
    />
  );
}
