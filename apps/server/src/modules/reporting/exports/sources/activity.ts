import { listAuditEvents } from '#modules/reporting/audit';
import { listPayments } from '#modules/trade/payments';
import { listShifts } from '#modules/workforce/attendance';
import { listCompBalances } from '#modules/workforce/compensation';
import { AUDIT_ENTITIES, PAYMENT_LABELS, routes, type AuditEvent } from '@company-manager/contract';
import { readList } from '../read-lists.ts';
import { createSheet, defineColumn, mapRows, type ExportSource } from '../sheet.ts';

const PAYMENT_COLUMNS = {
  date: defineColumn('Date', 'date'),
  kind: defineColumn('Kind'),
  contactName: defineColumn('Contact'),
  method: defineColumn('Method', 'enum'),
  receivedMinor: defineColumn('Money in', 'money'),
  paidMinor: defineColumn('Money out', 'money'),
  status: defineColumn('Status', 'enum'),
  voidDate: defineColumn('Voided on', 'date'),
  docNumber: defineColumn('Document'),
  branchName: defineColumn('Branch'),
  note: defineColumn('Note'),
  id: defineColumn('ID'),
};

// Coordinates are omitted, because a workbook would outlive their retention period.
const SHIFT_COLUMNS = {
  memberName: defineColumn('Person'),
  branchName: defineColumn('Branch'),
  date: defineColumn('Date', 'date'),
  clockIn: defineColumn('Clock-in', 'instant'),
  clockOut: defineColumn('Clock-out', 'instant'),
  durationMinutes: defineColumn('Minutes', 'number'),
  hours: defineColumn('Hours', 'number'),
  flags: defineColumn('Flags', 'enum'),
  correctionReason: defineColumn('Correction'),
  id: defineColumn('ID'),
};

const COMP_BALANCE_COLUMNS = {
  memberName: defineColumn('Person'),
  memberRole: defineColumn('Role', 'enum'),
  hasLeft: defineColumn('Left', 'enum'),
  balanceMinor: defineColumn('Balance', 'money'),
};

const AUDIT_COLUMNS = {
  at: defineColumn('Time', 'instant'),
  actorName: defineColumn('By'),
  action: defineColumn('Action', 'enum'),
  entityLabel: defineColumn('Kind of record'),
  recordName: defineColumn('Record'),
  fieldLabel: defineColumn('Field'),
  before: defineColumn('Before'),
  after: defineColumn('After'),
  id: defineColumn('Event number', 'number'),
  entityId: defineColumn('Record ID'),
};

/** Yields a row per changed field, and one row for an event that has no readable change. */
async function* readFieldChanges(events: AsyncIterable<AuditEvent>) {
  for await (const { at, actorName, action, entity, recordName, childLabel, changes, id, entityId } of events) {
    const entityLabel = [AUDIT_ENTITIES[entity].label, childLabel].filter(Boolean).join(': ');
    for (const change of changes.length > 0 ? changes : [undefined]) {
      const before = change && { value: change.before, format: change.type };
      const after = change && { value: change.after, format: change.type };
      yield { at, actorName, action, entityLabel, recordName, fieldLabel: change?.label, before, after, id, entityId };
    }
  }
}

export const activitySources = {
  payments(context, filters, title) {
    const rows = mapRows(readList(context, routes.listPayments, listPayments, filters), (payment) => ({
      ...payment,
      kind: PAYMENT_LABELS[payment.contactType][payment.direction],
      receivedMinor: payment.direction === 'in' ? payment.amountMinor : null,
      paidMinor: payment.direction === 'out' ? payment.amountMinor : null,
    }));
    return [createSheet(title, PAYMENT_COLUMNS, rows)];
  },

  attendance(context, filters, title) {
    const rows = mapRows(readList(context, routes.listShifts, listShifts, filters), (shift) => ({
      ...shift,
      hours: {
        value: shift.durationMinutes && shift.durationMinutes / 60,
        format: 'number' as const,
        numberFormat: '0.00',
      },
      flags: shift.flagReasons.join(', '),
    }));
    return [createSheet(title, SHIFT_COLUMNS, rows)];
  },

  comp_balances(context, filters, title) {
    return [
      createSheet(title, COMP_BALANCE_COLUMNS, readList(context, routes.listCompBalances, listCompBalances, filters)),
    ];
  },

  audit_log(context, filters, title) {
    const events = readList(context, routes.listAuditEvents, listAuditEvents, filters);
    return [createSheet(title, AUDIT_COLUMNS, readFieldChanges(events))];
  },
} satisfies Record<string, ExportSource>;
