import type { AuditEvent, FieldChange } from '@company-manager/contract';
import type { Formatters } from '../../formatting/use-formatters';

const ACTION_LABELS = { create: 'Created', update: 'Changed', delete: 'Deleted' };
const CHILD_ACTION_LABELS = { create: 'added', update: 'changed', delete: 'removed' };

export function formatValue(type: FieldChange['type'], value: FieldChange['after'], formatters: Formatters): string {
  if (value === null) {
    return 'None';
  }
  switch (type) {
    case 'money':
      return formatters.formatMoney(Number(value));
    case 'number':
      return formatters.formatQty(Number(value));
    case 'percent':
      return `${formatters.formatQty(Number(value))}%`;
    case 'date':
      return formatters.formatDate(String(value));
    case 'instant':
      return formatters.formatDateTime(String(value));
    case 'text':
      return String(value);
  }
}

/** Returns `old → new` for a replaced value, and otherwise the value alone. */
export function formatChange(
  action: AuditEvent['action'],
  { type, before, after }: FieldChange,
  formatters: Formatters,
): string {
  const isReplaced = action === 'update' && before !== null && before !== after;
  const values = isReplaced ? [before, after] : [after ?? before];
  return values.map((value) => formatValue(type, value, formatters)).join(' → ');
}

export function formatActor({ actorName, actorKind }: AuditEvent): string {
  return actorKind === 'api_key' ? `${actorName} (API key)` : (actorName ?? 'Company Manager');
}

export function formatAction({ action, childLabel, changes }: AuditEvent): string {
  if (childLabel) {
    return `${childLabel} ${CHILD_ACTION_LABELS[action]}`;
  }
  const isSoftDeletion = changes.some(({ field, after }) => field === 'deletedAt' && after !== null);
  return ACTION_LABELS[isSoftDeletion ? 'delete' : action];
}
