import type { SellerPos } from '@company-manager/contract';
import { useRef, useState, type ComponentProps } from 'react';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { useFormatters } from '../../formatting/use-formatters';
import { findProductByCode } from '../../offline/sale-data-queries';
import { useServices } from '../../services/context';
import { useCartStore } from './cart-provider';
import { useProductScope } from './queries';

// A barcode counts again only after it has been out of view for this long.
const RESCAN_DELAY_MS = 1200;

export function ScannerSheet({ pos, onClose }: { pos: SellerPos; onClose: () => void }) {
  const { database, adapters } = useServices();
  const scope = useProductScope(pos);
  const { formatQty } = useFormatters();
  const store = useCartStore();
  const lastSeenMsByBarcode = useRef(new Map<string, number>());
  const [notice, setNotice] = useState<ComponentProps<typeof Notice>>({
    tone: 'neutral',
    message: 'Point the camera at a barcode.',
  });

  async function addScannedProduct(barcode: string) {
    const lastSeenMs = lastSeenMsByBarcode.current.get(barcode) ?? 0;
    lastSeenMsByBarcode.current.set(barcode, Date.now());
    if (Date.now() - lastSeenMs < RESCAN_DELAY_MS) {
      return;
    }
    const product = await findProductByCode(database, scope, barcode);
    if (!product) {
      setNotice({ tone: 'warning', message: `No product has the barcode ${barcode}.` });
      return;
    }
    store.getState().addProduct(product);
    adapters.haptics.signalSuccess();
    const line = store.getState().lines.find((candidate) => candidate.product.id === product.id);
    setNotice({ tone: 'success', message: `Added ${product.name}. In the cart: ${formatQty(line?.qty ?? 0)}.` });
  }

  return (
    <Sheet title="Scan barcode" isFullHeight onClose={onClose}>
      <adapters.BarcodeScanner onScan={(barcode) => void addScannedProduct(barcode)} />
      <BottomBar>
        <Notice {...notice} />
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </Sheet>
  );
}
