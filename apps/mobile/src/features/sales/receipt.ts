import type { PaymentMethod, StockDoc, StockDocLine } from '@company-manager/contract';
import { sumMinor, type LineAmounts } from '@company-manager/domain';
import { html, renderPrintablePage, type HtmlFragment } from '../../formatting/html';
import { joinDetails, PAYMENT_METHOD_LABELS } from '../../formatting/text';
import type { Formatters } from '../../formatting/use-formatters';
import { describeLine, type DescribedLine } from '../stock-docs/line-text';
import type { PricedCart } from './cart';

type ReceiptLine = DescribedLine & Pick<StockDocLine, 'productId' | 'taxMinor'>;

/** A sale as the customer sees it. It can be built from the cart alone, so an unsent sale has one too. */
export interface Receipt
  extends
    LineAmounts,
    Pick<
      StockDoc,
      'id' | 'number' | 'occurredAt' | 'posName' | 'contactId' | 'contactName' | 'agentName' | 'pricesIncludeTax'
    > {
  lines: ReceiptLine[];
  payments: { method: PaymentMethod; amountMinor: number }[];
  changeMinor: number;
}

export function buildReceiptLines(cart: PricedCart): ReceiptLine[] {
  return cart.lines.map(({ product, ...line }) => ({ ...line, productId: product.id }));
}

export function getReceiptTitle(receipt: Receipt): string {
  return receipt.number ? `Receipt ${receipt.number}` : 'Provisional receipt';
}

/** Returns the non-zero payments, remainder and change. */
export function listPaymentRows({
  payments,
  totalMinor,
  changeMinor,
}: Receipt): { label: string; amountMinor: number }[] {
  return [
    ...payments.map(({ method, amountMinor }) => ({ label: PAYMENT_METHOD_LABELS[method], amountMinor })),
    { label: 'On account', amountMinor: totalMinor - sumMinor(payments.map((payment) => payment.amountMinor)) },
    { label: 'Change', amountMinor: changeMinor },
  ].filter((row) => row.amountMinor > 0);
}

export function renderReceiptHtml(receipt: Receipt, companyName: string, formatters: Formatters): string {
  const { formatDateTime, formatMoney, formatQty } = formatters;
  const renderRow = (label: string | HtmlFragment, amountMinor: number) =>
    html`<tr>
      <td>${label}</td>
      <td class="amount">${formatMoney(amountMinor)}</td>
    </tr>`;
  const renderLine = (line: ReceiptLine) =>
    renderRow(
      html`${line.productName}<br /><small
          >${describeLine({ ...line, priceSource: null }, receipt, formatters)}</small
        >`,
      line.totalMinor,
    );
  const taxRates = [...new Set(receipt.lines.map((line) => line.taxRatePercent))].filter((rate) => rate > 0);
  const sumTax = (rate: number) =>
    sumMinor(receipt.lines.filter((line) => line.taxRatePercent === rate).map((line) => line.taxMinor));

  return renderPrintablePage(
    getReceiptTitle(receipt),
    html`<h1>${companyName}</h1>
      <p>
        ${getReceiptTitle(receipt)}<br />${joinDetails(formatDateTime(receipt.occurredAt), receipt.posName, receipt.agentName)}
      </p>
      ${receipt.contactName && html`<p>Customer: ${receipt.contactName}</p>`}
      <table>
        ${receipt.lines.map(renderLine)} ${renderRow(html`<b>Total</b>`, receipt.totalMinor)}
        ${taxRates.map((rate) => renderRow(`Of which tax at ${formatQty(rate)}%`, sumTax(rate)))}
        ${listPaymentRows(receipt).map((row) => renderRow(row.label, row.amountMinor))}
      </table>`,
  );
}
