import { formatCount, formatNumber } from '@kilomile/domain';
import { DividedList, ListRow, Note, Sheet } from '../../../components/index.js';

export function SkippedRowsSheet({ preview: { skippedRows, skippedRowCount }, ...sheetProps }) {
  const unlistedCount = skippedRowCount - skippedRows.length;

  return (
    <Sheet
      icon="alert-circle"
      color="run"
      title="Skipped rows"
      subtitle="The rest of the file is fine"
      {...sheetProps}
    >
      <DividedList>
        {skippedRows.map(({ rowNumber, reason }, index) => (
          <ListRow
            key={index}
            title={rowNumber ? `Row ${formatNumber(rowNumber)}` : 'An activity'}
            subtitle={reason}
          />
        ))}
      </DividedList>
      {unlistedCount > 0 && <Note>{`And ${formatCount(unlistedCount, 'more row')}.`}</Note>}
    </Sheet>
  );
}
