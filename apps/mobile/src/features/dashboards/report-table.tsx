import type { DashboardField, DashboardTable } from '@company-manager/contract';
import { usePermission } from '../../api/session-hooks';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { DETAIL_SCREEN_BY_ENTITY } from '../history/detail-screens';
import { EmptyPanel } from './panel';
import { useValueFormatter } from './use-value-formatter';

/** Shows each row as its name and main value, with the other columns beneath. */
export function ReportTable({ table }: { table: DashboardTable }) {
  const navigation = useAppNavigation();
  const formatValue = useValueFormatter();
  const { title, entity, columns, rows, rowCount } = table;
  // A seller's own Sales lists products, but only the catalogue's readers may open one.
  const canOpenRows = usePermission('catalogue.read') || entity !== 'products';
  const detailScreen = canOpenRows ? DETAIL_SCREEN_BY_ENTITY[entity] : undefined;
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
            onPress={detailScreen && (() => navigation.navigate(detailScreen, { id }))}
          />
        );
      })}
    </Section>
  );
}
