import type { DashboardField, DashboardTable } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { EmptyPanel } from './panel';
import { useOpenRecord } from './use-open-record';
import { useValueFormatter } from './use-value-formatter';

/** Shows each row as its name and main value, with the other columns beneath. */
export function ReportTable({ table }: { table: DashboardTable }) {
  const formatValue = useValueFormatter();
  const { title, entity, columns, rows, rowCount } = table;
  const openRecord = useOpenRecord(entity);
  const valueColumn = columns.find(({ valueType }) => valueType !== 'text' && valueType !== 'instant');
  const detailColumns = columns.filter((column) => column.key !== 'name' && column !== valueColumn);
  const rowCountText = rowCount > rows.length && `${rows.length} of ${formatValue(rowCount, 'number')}`;
  return (
    <Section title={joinDetails(title, rowCountText)}>
      {rows.length === 0 && <EmptyPanel message="None" />}
      {rows.map(({ id, values }, index) => {
        const formatCell = ({ key, valueType }: DashboardField) => formatValue(values[key], valueType);
        const details = detailColumns.map((column) =>
          column.valueType === 'text' ? formatCell(column) : `${column.label}\u00a0${formatCell(column)}`,
        );
        return (
          <ListRow
            key={index}
            title={formatValue(values.name, 'text')}
            subtitle={joinDetails(...details)}
            value={valueColumn && formatCell(valueColumn)}
            onPress={openRecord && (() => openRecord(id))}
          />
        );
      })}
    </Section>
  );
}
