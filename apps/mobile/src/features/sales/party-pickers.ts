import { usePicker } from '../../components/picker/use-picker';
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
