import type { ImportPreview } from '@company-manager/contract';
import { useState } from 'react';
import { OptionSheet } from '../../components/picker/option-sheet';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';

type Column = ImportPreview['columns'][number];

const UNMAPPED_OPTION = { value: null, label: 'None' };

export function formatSheetColumn({ letter, header }: ImportPreview['sheetColumns'][number]): string {
  return header ? `${header} (${letter})` : `Column ${letter}`;
}

interface ColumnMappingSectionProps {
  preview: ImportPreview;
  onChange: (columnKey: string, sheetColumnIndex: number | null) => void;
}

export function ColumnMappingSection({ preview: { columns, sheetColumns }, onChange }: ColumnMappingSectionProps) {
  const [editedColumn, setEditedColumn] = useState<Column>();
  const [showsAllColumns, setShowsAllColumns] = useState(false);
  const options = [
    ...sheetColumns.map((column) => ({ value: column.index, label: formatSheetColumn(column) })),
    UNMAPPED_OPTION,
  ];
  const visibleColumns = columns.filter(
    (column) => showsAllColumns || column.isRequired || column.sheetColumnIndex !== null,
  );
  const showAllAction = { label: 'Show all', onPress: () => setShowsAllColumns(true) };

  return (
    <Section title="Columns" action={visibleColumns.length < columns.length ? showAllAction : undefined}>
      {visibleColumns.map((column) => (
        <DetailRow
          key={column.key}
          label={column.label}
          value={options.find((option) => option.value === column.sheetColumnIndex)?.label}
          onPress={() => setEditedColumn(column)}
        />
      ))}
      {editedColumn && (
        <OptionSheet<number | null>
          title={`Column for ${editedColumn.label}`}
          options={options}
          value={editedColumn.sheetColumnIndex}
          onSelect={(index) => onChange(editedColumn.key, index)}
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </Section>
  );
}
