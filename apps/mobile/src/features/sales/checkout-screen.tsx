import { isApiError, type SellerPos } from '@company-manager/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { usePermission } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { KeyboardScreen } from '../../components/form/keyboard-screen';
import { Notice } from '../../components/notice';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { useExclusiveAction } from '../../components/use-exclusive-action';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { TotalRows } from '../stock-docs/total-rows';
import { useCart } from './cart-provider';
import { CheckoutLine } from './checkout-line';
import { useAgentPicker, useCustomerPicker } from './party-pickers';
import { PaymentSection } from './payment-section';
import { usePricedCart } from './queries';
import { INITIAL_TENDER, settleTender, type Settlement, type Tender } from './settlement';
import { useSellerPos } from './use-seller-pos';
import { useSubmitSale } from './use-submit-sale';

function SettlementNotice({ settlement: { problem, changeMinor, unpaidMinor } }: { settlement: Settlement }) {
  const { formatMoney } = useFormatters();
  if (problem) {
    return <Notice tone="warning" message={problem} />;
  }
  if (changeMinor > 0) {
    return <Notice tone="info" message={`Change due: ${formatMoney(changeMinor)}`} />;
  }
  return unpaidMinor > 0 && <Notice tone="info" message={`On account: ${formatMoney(unpaidMinor)}`} />;
}

function PartyRows() {
  const customerPicker = useCustomerPicker();
  const agentPicker = useAgentPicker();
  const canChooseAgent = usePermission('sales.override');
  return (
    <>
      <DetailRow label="Customer" value={customerPicker.label} onPress={customerPicker.openPicker} />
      {canChooseAgent && <DetailRow label="Agent" value={agentPicker.label} onPress={agentPicker.openPicker} />}
      {customerPicker.sheet}
      {agentPicker.sheet}
    </>
  );
}

/**
 * Holds the error of the latest submission until the user changes the sale. A price that the synchroniser updates is not
 * such a change, because the error explains it.
 */
function useSubmissionError(tender: Tender): [unknown, (error: unknown) => void] {
  const inputKey = useCart(({ customer, agent, lines }) => {
    const lineTerms = lines.map((line) => [line.product.id, line.qty, line.discountPercent, line.manualPriceMinor]);
    return JSON.stringify([customer?.id, agent?.id, lineTerms, tender]);
  });
  const [failure, setFailure] = useState<{ inputKey: string; error: unknown }>();
  return [failure?.inputKey === inputKey ? failure.error : undefined, (error) => setFailure({ inputKey, error })];
}

function CheckoutForm({ pos }: { pos: SellerPos }) {
  const navigation = useAppNavigation();
  const { haptics } = useServices().adapters;
  const { formatMoney } = useFormatters();
  const canOverride = usePermission('sales.override');
  const submitSale = useSubmitSale();
  const cart = usePricedCart(pos);
  const hasCustomer = useCart((state) => state.customer !== null);
  const clearCart = useCart((state) => state.clearCart);
  const [tender, setTender] = useState(INITIAL_TENDER);
  const [error, setError] = useSubmissionError(tender);
  const { isRunning, runExclusively } = useExclusiveAction();
  const settlement = settleTender(tender, cart.totalMinor, hasCustomer);

  // Going back during submission would let the same cart be charged again.
  usePreventRemove(isRunning, ({ data: { action } }) => action.type === 'REPLACE' && navigation.dispatch(action));

  async function confirmSale(overrideCreditLimit: boolean) {
    setError(undefined);
    try {
      const receipt = await submitSale({ pos, cart, settlement, overrideCreditLimit });
      haptics.signalSuccess();
      navigation.replace('Receipt', { receipt });
      clearCart();
    } catch (submissionError) {
      setError(submissionError);
    }
  }

  const isDisabled = settlement.problem !== undefined;
  const footer = (
    <>
      {error !== undefined && <Notice tone="error" message={getErrorMessage(error)} />}
      {canOverride && isApiError(error, 'credit_limit_exceeded') && (
        <Button
          label="Override the limit and confirm"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => runExclusively(() => confirmSale(true))}
        />
      )}
      <SettlementNotice settlement={settlement} />
      <Button
        label={`Confirm ${formatMoney(cart.totalMinor)}`}
        isDisabled={isDisabled}
        isLoading={isRunning}
        onPress={() => runExclusively(() => confirmSale(false))}
      />
    </>
  );

  return (
    <KeyboardScreen footer={footer}>
      <View style={{ pointerEvents: isRunning ? 'none' : 'auto' }}>
        <PartyRows />
        <Section>
          {cart.lines.map((line) => (
            <CheckoutLine key={line.product.id} line={line} />
          ))}
          <TotalRows amounts={cart} />
        </Section>
        <PaymentSection tender={tender} totalMinor={cart.totalMinor} onChange={setTender} />
      </View>
    </KeyboardScreen>
  );
}

export function CheckoutScreen() {
  const navigation = useAppNavigation();
  const { pos } = useSellerPos();
  const hasLines = useCart((state) => state.lines.length > 0);
  if (!pos || !hasLines) {
    return (
      <EmptyState
        icon="cart-outline"
        title="The cart is empty"
        actions={[{ label: 'Add products', onPress: () => navigation.goBack() }]}
      />
    );
  }
  return <CheckoutForm pos={pos} />;
}
