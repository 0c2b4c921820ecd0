import type { SaleInput, SellerPos } from '@company-manager/contract';
import { useMembership } from '../../api/session-hooks';
import { useFormatters } from '../../formatting/use-formatters';
import { useServices } from '../../services/context';
import type { PricedCart } from './cart';
import { useCartStore } from './cart-provider';
import type { QueuedSaleData } from './queries';
import { buildReceiptLines, type Receipt } from './receipt';
import type { Settlement } from './settlement';
import { deleteUnshownReceipt, saveUnshownReceipt } from './unshown-receipts';

interface Checkout {
  pos: SellerPos;
  cart: PricedCart;
  settlement: Settlement;
  overrideCreditLimit: boolean;
}

/** Returns the function that stores a sale in the queue and tries to send it. It throws if the server refuses. */
export function useSubmitSale(): (checkout: Checkout) => Promise<Receipt> {
  const services = useServices();
  const { adapters, commandQueue, synchroniser } = services;
  const { memberId, name: sellerName, company } = useMembership();
  const { formatMoney } = useFormatters();
  const store = useCartStore();

  return async ({ pos, cart, settlement: { payments, changeMinor }, overrideCreditLimit }) => {
    const { customer, agent } = store.getState();
    const id = adapters.createUuid();
    const occurredAt = new Date().toISOString();
    const body: SaleInput = {
      id,
      occurredAt,
      posId: pos.id,
      contactId: customer?.id,
      agentId: agent?.id,
      overrideCreditLimit,
      pricesIncludeTax: company.pricesIncludeTax,
      lines: cart.lines.map(({ product, qty, unitPriceMinor, priceSource, discountPercent, taxRatePercent }) => ({
        productId: product.id,
        qty,
        unitPriceMinor,
        priceSource,
        discountPercent,
        taxRatePercent,
      })),
      payments,
    };
    const receipt: Receipt = {
      ...cart,
      id,
      occurredAt,
      number: null,
      posName: pos.name,
      contactId: customer?.id ?? null,
      contactName: customer?.name ?? null,
      agentName: agent?.name ?? sellerName,
      pricesIncludeTax: company.pricesIncludeTax,
      lines: buildReceiptLines(cart),
      payments,
      changeMinor,
    };
    const localData: QueuedSaleData = { posId: pos.id, warehouseId: pos.warehouseId, receipt };

    await saveUnshownReceipt(services, memberId, receipt);
    try {
      const sale = await commandQueue.submitCommand(
        {
          id,
          stream: 'sales',
          routeName: 'createSale',
          input: { body: { ...body, isOffline: true } },
          title: `Sale of ${formatMoney(cart.totalMinor)} at ${pos.name}`,
          localData,
        },
        { body },
      );
      return { ...receipt, number: sale?.number ?? null };
    } finally {
      void deleteUnshownReceipt(services, memberId);
      // After a refusal this fetches the price or stock that caused it.
      void synchroniser.synchroniseNow();
    }
  };
}
