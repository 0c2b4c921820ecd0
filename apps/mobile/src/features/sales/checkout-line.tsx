import { sumQty } from '@company-manager/domain';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMembership } from '../../api/session-hooks';
import { SplitRow } from '../../components/adaptive-rows';
import { IconButton } from '../../components/button';
import { Icon } from '../../components/icon';
import { getMinTitleWidth } from '../../components/rows';
import { SecondaryText, ValueText } from '../../components/text';
import { useFormatters } from '../../formatting/use-formatters';
import { CORNER_RADIUS, layout, MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';
import { describeLine } from '../stock-docs/line-text';
import type { PricedLine } from './cart';
import { useCart } from './cart-provider';
import { LineSheet } from './line-sheet';

const MIN_DESCRIPTION_WIDTH = 128;

export function CheckoutLine({ line }: { line: PricedLine }) {
  const { colors } = useAppTheme();
  const { company } = useMembership();
  const formatters = useFormatters();
  const updateLine = useCart((state) => state.updateLine);
  const [isEditing, setIsEditing] = useState(false);
  const { id, name } = line.product;
  const changeQty = (difference: number) => updateLine(id, { qty: sumQty([line.qty, difference]) });

  const stepper = (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
      <IconButton
        label={`Remove one ${name}`}
        icon={line.qty <= 1 ? 'delete-outline' : 'minus'}
        onPress={() => changeQty(-1)}
      />
      <Pressable
        role="button"
        aria-label={`Edit ${name}`}
        onPress={() => setIsEditing(true)}
        style={({ pressed }) => [styles.qty, pressed && layout.pressed]}
      >
        <Text variant="titleMedium">{formatters.formatQty(line.qty)}</Text>
        <Icon name="pencil-outline" size={14} />
      </Pressable>
      <IconButton label={`Add one ${name}`} icon="plus" onPress={() => changeQty(1)} />
    </View>
  );

  return (
    <View style={[styles.line, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <SplitRow
        minStartWidth={getMinTitleWidth(name)}
        end={<ValueText variant="titleMedium">{formatters.formatMoney(line.totalMinor)}</ValueText>}
      >
        <Text variant="bodyLarge">{name}</Text>
      </SplitRow>
      <SplitRow minStartWidth={MIN_DESCRIPTION_WIDTH} end={stepper}>
        <SecondaryText variant="bodySmall">{describeLine(line, company, formatters)}</SecondaryText>
      </SplitRow>
      {isEditing && (
        <LineSheet line={line} onApply={(terms) => updateLine(id, terms)} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  stepper: { flexDirection: 'row', borderRadius: CORNER_RADIUS },
  qty: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
