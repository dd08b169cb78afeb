import { formatHistoryDate } from '@kilomile/domain';
import { useToday } from '../../../hooks/useToday.js';
import { FigureRow } from '../../history/components/FigureRow.jsx';

export function RecordRow({ date, detail, value, ...rowProps }) {
  const subtitle = [formatHistoryDate(date, useToday()), detail].filter(Boolean).join(' · ');
  return <FigureRow subtitle={subtitle} figure={value} {...rowProps} />;
}
