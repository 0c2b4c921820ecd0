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
import { deleteUnshownReceipt, findUnshownReceipt, type UnshownReceipt } from './unshown-receipts';

/** Opens at each start after the app was terminated during a checkout, until the seller closes it. */
export function InterruptedSaleSheet() {
  const navigation = useAppNavigation();
  const services = useServices();
  const { memberId } = useMembership();
  const { formatDateTime, formatMoney } = useFormatters();
  const [unshownReceipt, setUnshownReceipt] = useState<UnshownReceipt>();

  useEffect(() => void findUnshownReceipt(services, memberId).then(setUnshownReceipt), [services, memberId]);

  if (!unshownReceipt) {
    return null;
  }
  const { receipt, isConfirmed } = unshownReceipt;

  const closeSheet = () => {
    setUnshownReceipt(undefined);
    void deleteUnshownReceipt(services, memberId);
  };
  const openReceipt = () => {
    closeSheet();
    navigation.navigate('Receipt', { receipt });
  };

  return (
    <Sheet title={isConfirmed ? 'Your last sale was recorded' : 'Check your last sale'} onClose={closeSheet}>
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">
          The app closed before it showed the receipt for {formatMoney(receipt.totalMinor)} (
          {formatDateTime(receipt.occurredAt)}).{' '}
          {isConfirmed
            ? 'Do not enter this sale again.'
            : 'When you are online, look for it in the history of the point of sale. Enter it again only if it is missing.'}
        </Text>
        {isConfirmed && <Button label="Show receipt" onPress={openReceipt} />}
      </View>
    </Sheet>
  );
}
