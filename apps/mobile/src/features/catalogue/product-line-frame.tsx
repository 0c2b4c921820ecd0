import { type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteQuery } from '../../api/hooks';
import { IconButton } from '../../components/button';
import { SecondaryText } from '../../components/text';
import { formatUnit, joinDetails } from '../../formatting/text';
import { layout, spacing } from '../../theme';

interface ProductLineFrameProps {
  productId: string;
  onRemove: () => void;
  children: ReactNode;
}

/** One line of a line editor: the product's name, a remove button and the line's fields. */
export function ProductLineFrame({ productId, onRemove, children }: ProductLineFrameProps) {
  const { data: product } = useRouteQuery('getProduct', { params: { id: productId } });
  return (
    <View style={{ marginBottom: spacing.lg, gap: spacing.sm }}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="titleMedium">{product?.name ?? '…'}</Text>
          {product && (
            <SecondaryText variant="bodySmall">{joinDetails(product.sku, formatUnit(product.unit))}</SecondaryText>
          )}
        </View>
        <IconButton label={`Remove ${product?.name ?? 'line'}`} icon="delete-outline" onPress={onRemove} />
      </View>
      {children}
    </View>
  );
}
