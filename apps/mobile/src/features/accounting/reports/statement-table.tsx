import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RowFrame } from '../../../components/rows';
import { SecondaryText } from '../../../components/text';
import { useFormatters } from '../../../formatting/use-formatters';
import { layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../../theme';
import type { ReportAmount } from './amount-row';
import { alignColumns, type StatementGroup } from './statement-groups';

// At a larger scale, a label and an amount no longer fit side by side at 320 points.
const MAX_FONT_SCALE = 1.3;
const LABEL_WIDTH_PERCENT = 38;

export interface StatementColumn {
  title: string;
  groups: StatementGroup[];
  onPressRow: (row: ReportAmount) => void;
}

function useTableFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** Every cell has the same height, so that the fixed labels line up with the columns that scroll. */
function Cell({ isHeading = false, ...frameProps }: ComponentProps<typeof RowFrame> & { isHeading?: boolean }) {
  const height = MIN_TOUCH_SIZE * useTableFontScale();
  return <RowFrame {...frameProps} extraStyle={[styles.cell, { height }, isHeading && styles.headingCell]} />;
}

function getTextVariant(row: ReportAmount) {
  return row.isTotal ? 'titleSmall' : 'bodyMedium';
}

function LabelColumn({ groups }: { groups: StatementGroup[] }) {
  return groups.map(({ title, accountRows, summaryRows }) => (
    <View key={title}>
      <Cell isHeading>
        <SecondaryText maxFontSizeMultiplier={MAX_FONT_SCALE} role="heading" variant="titleSmall">
          {title}
        </SecondaryText>
      </Cell>
      {[...accountRows, ...summaryRows].map((row, index) => (
        <Cell key={index}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant={getTextVariant(row)} numberOfLines={2}>
            {row.label}
          </Text>
        </Cell>
      ))}
    </View>
  ));
}

function AmountColumn({ column }: { column: StatementColumn }) {
  const { formatMoney } = useFormatters();
  return column.groups.map(({ title, accountRows, summaryRows }) => (
    <View key={title}>
      <Cell isHeading>
        <SecondaryText
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="titleSmall"
          numberOfLines={2}
          style={[styles.amount, styles.columnTitle]}
        >
          {column.title}
        </SecondaryText>
      </Cell>
      {[...accountRows, ...summaryRows].map((row, index) => (
        <Cell
          key={index}
          label={`${row.label}, ${column.title}, ${formatMoney(row.amountMinor)}`}
          onPress={() => column.onPressRow(row)}
        >
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant={getTextVariant(row)}
            style={[layout.tabularFigures, styles.amount]}
          >
            {row.amountMinor === 0 ? '–' : formatMoney(row.amountMinor)}
          </Text>
        </Cell>
      ))}
    </View>
  ));
}

/** A statement with several columns of amounts, which scroll sideways beside the row labels. */
export function StatementTable({ columns }: { columns: StatementColumn[] }) {
  const { colors } = useAppTheme();
  const labelWidthPercent = LABEL_WIDTH_PERCENT * useTableFontScale();
  const alignedColumns = alignColumns(columns);
  return (
    <View style={styles.table}>
      <View style={[styles.labelColumn, { width: `${labelWidthPercent}%`, borderColor: colors.outlineVariant }]}>
        <LabelColumn groups={alignedColumns[0]?.groups ?? []} />
      </View>
      <ScrollView horizontal persistentScrollbar style={layout.fill} contentContainerStyle={styles.flexible}>
        {alignedColumns.map((column, index) => (
          <View key={index} style={styles.flexible}>
            <AmountColumn column={column} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row' },
  labelColumn: { borderRightWidth: StyleSheet.hairlineWidth },
  flexible: { flexGrow: 1 },
  cell: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    paddingVertical: 0,
    paddingRight: 0,
  },
  headingCell: { backgroundColor: 'transparent' },
  amount: { alignSelf: 'flex-end', textAlign: 'right', marginRight: spacing.md },
  columnTitle: { maxWidth: 120 },
});
