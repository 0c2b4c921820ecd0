import type { StockDocSummary } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { SwitchInput } from '../../components/form/switch-input';
import { getDocTitle } from './doc-text';
import { CONTACT_TYPE_BY_DOC_TYPE } from './doc-types';

export function VoidDocButton({ doc }: { doc: StockDocSummary }) {
  const voidStockDoc = useRouteMutation('voidStockDoc');
  const [keepPayments, setKeepPayments] = useState(false);
  const voidsPayments = doc.type in CONTACT_TYPE_BY_DOC_TYPE && !keepPayments;
  return (
    <ActionButton
      label="Void"
      variant="destructive"

      confirmation={{
        title: `Void ${getDocTitle(doc)}?`,
        message: `Its effects are reversed as of today${voidsPayments ? ', and any payments count as paid back' : ''}. This cannot be undone.`,
        confirmLabel: 'Void',
        reasonLabel: 'Reason',
        content: doc.contactName !== null && (
          <SwitchInput
            label="Keep payments"
            hint={`They stay on the account of ${doc.contactName}.`}
            value={keepPayments}
            onChange={setKeepPayments}
          />
        ),
      }}
      onPress={(reason) => voidStockDoc.mutateAsync({ params: { id: doc.id }, body: { reason, keepPayments } })}
    />
  );
}
