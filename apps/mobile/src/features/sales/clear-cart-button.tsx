import { useState } from 'react';
import { IconButton } from '../../components/button';
import { ConfirmationDialog } from '../../components/confirmation-dialog';
import { useAppTheme } from '../../theme';
import { useCart } from './cart-provider';

/** A header button, shown while the cart has lines. */
export function ClearCartButton() {
  const { colors } = useAppTheme();
  const hasLines = useCart((state) => state.lines.length > 0);
  const clearCart = useCart((state) => state.clearCart);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {hasLines && (
        <IconButton
          label="Clear cart"
          icon="cart-remove"
          color={colors.onHeader}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmationDialog
          title="Clear the cart?"
          message="This removes the products and the customer of this sale."
          confirmLabel="Clear"
          cancelLabel="Keep cart"
          worksOffline
          onConfirm={clearCart}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
