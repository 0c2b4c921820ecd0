import {
  DOCUMENT_STATUS_LABELS,
  type DocumentStatus,
  type DocumentSummary,
  type Signature,
} from '@company-manager/contract';
import type { Status } from '../../components/status-chip';
import { formatDate } from '../../formatting/dates';
import type { Tone } from '../../theme';

const TONE_BY_STATUS: Record<DocumentStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partially_signed: 'info',
  signed: 'success',
  declined: 'error',
  expired: 'error',
};

export function getDocumentStatus({ status, isWithdrawn }: DocumentSummary): Status {
  if (isWithdrawn) {
    return { label: 'Withdrawn', tone: 'neutral' };
  }
  return { label: DOCUMENT_STATUS_LABELS[status], tone: TONE_BY_STATUS[status] };
}

export function formatExpiry({ expiresAt, expiresSoon, status }: DocumentSummary): string | null {
  if (!expiresAt || status === 'declined') {
    return null;
  }
  if (expiresSoon) {
    return `Expires soon, ${formatDate(expiresAt)}`;
  }
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiresAt)}`;
}

export function formatResponseMethod({ contactId, witnessName }: Signature): string {
  if (witnessName) {
    return `In person, on the phone of ${witnessName}`;
  }
  return contactId ? 'By emailed link' : 'In the app';
}
