// Rows that stack their content when a long text or a large system font leaves too little width.
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';

const MIN_COLUMN_WIDTH = 120;

/** Shows fields or buttons in columns of equal width. */
export function ColumnRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.columnRow}>
      {Children.map(children, (child) => child && <View style={[styles.flexible, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

interface SplitRowProps {
  /** Keeps its natural width at the right edge, beside `children` or below them. */
  end: ReactNode;
  /** The width that `children` need beside `end`, at font scale 1. The default is their width on one line. */
  minStartWidth?: number;
  children: ReactNode;
}

export function SplitRow({ end, minStartWidth, children }: SplitRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.splitRow}>
      <View style={[styles.flexible, { flexBasis: minStartWidth ? minStartWidth * fontScale : 'auto' }]}>
        {children}
      </View>
      {end ? <View style={styles.end}>{end}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  columnRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%', alignItems: 'flex-end', gap: 2 },
});
