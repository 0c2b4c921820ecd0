import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useMembership } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import type { Receipt } from './receipt';
import { deleteUnshownReceipt, findUnshownReceipt } from './unshown-receipts';

/** Opens at each start after the app was terminated during a checkout, until the seller closes it. */
export function InterruptedSaleSheet() {
  const navigation = useAppNavigation();
  const services = useServices();
  const { memberId } = useMembership();
  const { formatDateTime, formatMoney } = useFormatters();
  const [receipt, setReceipt] = useState<Receipt>();

  useEffect(() => void findUnshownReceipt(services, memberId).then(setReceipt), [services, memberId]);

  if (!receipt) {
    return null;
  }

  const closeSheet = () => {
    setReceipt(undefined);
    void deleteUnshownReceipt(services, memberId);
  };
  const openReceipt = () => {
    closeSheet();
    navigation.navigate('Receipt', { receipt });
  };

  return (
    <Sheet title="Your last sale was recorded" onClose={closeSheet}>
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">
          The app closed before it showed the receipt for {formatMoney(receipt.totalMinor)} (
          {formatDateTime(receipt.occurredAt)}). Do not enter this sale again.
        </Text>
        <Button label="Show receipt" onPress={openReceipt} />
      </View>
    </Sheet>
  );
}
