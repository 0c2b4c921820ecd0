import type { SellerPos } from '@company-manager/contract';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/button';
import { Chip } from '../../components/chip';
import { FilterRow } from '../../components/list/filters';
import { OptionSheet } from '../../components/picker/option-sheet';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppTheme } from '../../theme';
import { useCartStore } from './cart-provider';
import { ClearCartButton } from './clear-cart-button';
import { useCustomerPicker } from './party-pickers';
import { useSellerPos } from './use-seller-pos';

export function SaleHeader({ pos }: { pos: SellerPos }) {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const store = useCartStore();
  const { posUnits } = useSellerPos();
  const customerPicker = useCustomerPicker();
  const [openSheet, setOpenSheet] = useState<'pos' | 'actions'>();
  const closeSheet = () => setOpenSheet(undefined);
  const actions = [
    { label: 'Collect payment', value: () => navigation.navigate('CollectPayment', { posId: pos.id }) },
    { label: 'Daily summary', value: () => navigation.navigate('DailySummary', { posId: pos.id }) },
    { label: 'Sales history', value: () => navigation.navigate('PosDetail', { id: pos.id }) },
  ];

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={{ flexDirection: 'row' }}>
          <ClearCartButton />
          <IconButton
            label="More actions"
            icon="dots-vertical"
            color={colors.onHeader}
            onPress={() => setOpenSheet('actions')}
          />
        </View>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, colors.onHeader]);

  return (
    <>
      <FilterRow>
        <Chip
          label={customerPicker.label}
          icon="account-outline"
          isSelected={customerPicker.hasCustomer}
          hasMenu
          onPress={customerPicker.openPicker}
        />
        <Chip label={pos.name} icon="storefront-outline" hasMenu onPress={() => setOpenSheet('pos')} />
      </FilterRow>
      {customerPicker.sheet}
      {openSheet === 'pos' && (
        <OptionSheet
          title="Point of sale"
          options={posUnits.map(({ id, name, branchName }) => ({ value: id, label: `${name} · ${branchName}` }))}
          value={pos.id}
          onSelect={(posId) => store.setState({ posId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'actions' && (
        <OptionSheet title={pos.name} options={actions} onSelect={(runAction) => runAction()} onClose={closeSheet} />
      )}
    </>
  );
}
