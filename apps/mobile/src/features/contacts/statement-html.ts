import type { Contact, ContactStatement } from '@company-manager/contract';
import type { Period } from '../../components/list/periods';
import { html, renderPrintablePage } from '../../formatting/html';
import { joinDetails } from '../../formatting/text';
import type { Formatters } from '../../formatting/use-formatters';
import { getActivityTitle } from './contact-text';

export function getStatementRowTitle(row: ContactStatement['rows'][number]): string {
  return row.event === 'void' ? `Void: ${getActivityTitle(row)}` : getActivityTitle(row);
}

interface StatementHeading {
  companyName: string;
  contact: Contact;
  period: Period;
}

export function renderStatementHtml(
  statement: ContactStatement,
  { companyName, contact, period }: StatementHeading,
  { formatDate, formatMoney, getToday }: Formatters,
): string {
  const endDateText = formatDate(period.to ?? getToday());
  const renderBalanceRow = (label: string, balanceMinor: number) =>
    html`<tr>
      <th colspan="3">${label}</th>
      <th class="amount">${formatMoney(balanceMinor)}</th>
    </tr>`;
  const rows = statement.rows.map(
    (row) =>
      html`<tr>
        <td>${formatDate(row.date)}</td>
        <td>${getStatementRowTitle(row)}</td>
        <td class="amount">${formatMoney(row.amountMinor)}</td>
        <td class="amount">${formatMoney(row.balanceMinor)}</td>
      </tr>`,
  );

  return renderPrintablePage(
    `Statement for ${contact.name}`,
    html`<h1>${companyName}</h1>
      <p>Statement for ${joinDetails(contact.name, contact.taxId)}</p>
      <p>${period.from ? `${formatDate(period.from)} – ${endDateText}` : `Through ${endDateText}`}</p>
      <table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Description</th>
            <th class="amount">Amount</th>
            <th class="amount">Balance</th>
          </tr>
        </thead>
        ${renderBalanceRow('Brought forward', statement.openingMinor)} ${rows}
        ${renderBalanceRow('Closing balance', statement.closingMinor)}
      </table>`,
  );
}
