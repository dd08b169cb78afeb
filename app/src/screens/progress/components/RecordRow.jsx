import { formatHistoryDate } from '@kilomile/domain';
import { useToday } from '../../../hooks/useToday.js';
import { FigureRow } from '../../history/components/FigureRow.jsx';

export function RecordRow({ date, detail, note, value, ...rowProps }) {
  const firstLine = [formatHistoryDate(date, useToday()), detail].filter(Boolean).join(' · ');
  const subtitle = note ? `${firstLine}\n${note}` : firstLine;
  return <FigureRow subtitle={subtitle} figure={value} {...rowProps} />;
}
