import { useMembership } from '../../api/session-hooks';
import { usePicker } from '../../components/picker/use-picker';
import { memberSource } from '../people/picker-sources';
import { useCart, useCartStore } from './cart-provider';
import { cachedCustomerSource } from './queries';

const NO_CUSTOMER_LABEL = 'No customer';

export function useCustomerPicker() {
  const store = useCartStore();
  const selectedCustomer = useCart((state) => state.customer);
  const picker = usePicker({
    source: cachedCustomerSource,
    selectedId: selectedCustomer?.id,
    onSelect: (customer) => store.setState({ customer }),
    clearAction: { label: NO_CUSTOMER_LABEL, onPress: () => store.setState({ customer: null }) },
  });
  return { ...picker, label: selectedCustomer?.name ?? NO_CUSTOMER_LABEL, hasCustomer: selectedCustomer !== null };
}

export function useAgentPicker() {
  const store = useCartStore();
  const { memberId, name } = useMembership();
  const selectedAgent = useCart((state) => state.agent) ?? { id: memberId, name };
  const picker = usePicker({
    source: { ...memberSource, noun: 'agent', creation: undefined },
    selectedId: selectedAgent.id,
    onSelect: (agent) => store.setState({ agent }),
  });
  return { ...picker, label: selectedAgent.name };
}
