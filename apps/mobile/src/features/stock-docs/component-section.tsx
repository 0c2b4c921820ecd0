import { type ManufacturePreviewInput } from '@company-manager/contract';
import { sumQty } from '@company-manager/domain';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { useRouteQuery } from '../../api/hooks';
import { Notice } from '../../components/notice';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatUnit, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout } from '../../theme';

/** Compares the components that a manufacture needs with the stock of its source warehouse. */
export function ComponentSection({ input }: { input: ManufacturePreviewInput }) {
  const navigation = useAppNavigation();
  const { formatQty } = useFormatters();
  const { data, error } = useRouteQuery('previewManufacture', { body: input });
  return (
    <Section title="Components needed">
      {error && (
        <View style={layout.paddedStack}>
          <Notice tone="error" message={getErrorMessage(error)} />
        </View>
      )}
      {data?.components.map(({ productId, name, unit, requiredQty, availableQty }) => {
        const shortQty = sumQty([requiredQty, -availableQty]);
        return (
          <ListRow
            key={productId}
            title={name}
            subtitle={joinDetails(`${formatQty(availableQty)} in stock`, formatUnit(unit))}
            value={formatQty(requiredQty)}
            status={shortQty > 0 ? { label: `${formatQty(shortQty)} short`, tone: 'error' } : undefined}
            onPress={() => navigation.push('ProductDetail', { id: productId })}
          />
        );
      })}
    </Section>
  );
}
