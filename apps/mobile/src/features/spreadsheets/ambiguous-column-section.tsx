import { ApiError, type AmbiguousColumn, type ImportPreview } from '@company-manager/contract';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { Notice } from '../../components/notice';
import { ListRow } from '../../components/rows';
import { layout } from '../../theme';

interface AmbiguousColumnSectionProps {
  ambiguousColumn: AmbiguousColumn;
  columns: ImportPreview['columns'];
  onChange: (columnKey: string, sheetColumnIndex: number | null) => void;
}

/** Asks for the meaning of a sheet column whose header has two. */
export function AmbiguousColumnSection({ ambiguousColumn, columns, onChange }: AmbiguousColumnSectionProps) {
  const { sheetColumnIndex, columnKey, alternativeColumnKey } = ambiguousColumn;
  const error = new ApiError('ambiguous_columns', { ambiguousColumns: [ambiguousColumn] });
  const candidateColumns = columns.filter(({ key }) => key === columnKey || key === alternativeColumnKey);
  return (
    <>
      <View style={layout.paddedStack}>
        <Notice tone="warning" message={getErrorMessage(error)} />
      </View>
      {candidateColumns.map(({ key, label }) => (
        <ListRow key={key} title={`Import it as ${label}`} onPress={() => onChange(key, sheetColumnIndex)} />
      ))}
      <ListRow title="Leave it out" onPress={() => onChange(columnKey, null)} />
    </>
  );
}
