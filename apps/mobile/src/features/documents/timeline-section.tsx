import type { DocumentDetail, DocumentEvent } from '@company-manager/contract';
import type { IconName } from '../../components/icon';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { formatResponseMethod } from './document-text';

const EVENT_TYPES: Record<DocumentEvent['type'], { label: string; icon: IconName }> = {
  created: { label: 'Created', icon: 'file-plus-outline' },
  file_attached: { label: 'File uploaded', icon: 'paperclip' },
  sent: { label: 'Sent', icon: 'send-outline' },
  reminded: { label: 'Reminder sent', icon: 'bell-outline' },
  signed: { label: 'Signed', icon: 'draw' },
  declined: { label: 'Declined', icon: 'close-circle-outline' },
  withdrawn: { label: 'Withdrawn', icon: 'undo' },
  completed: { label: 'Everyone has signed', icon: 'check-circle-outline' },
  expired: { label: 'Expired', icon: 'clock-alert-outline' },
};

export function TimelineSection({ document }: { document: DocumentDetail }) {
  const { formatDateTime } = useFormatters();

  function renderEvent({ id, type, at, actorName, signatureId }: DocumentEvent) {
    const { label, icon } = EVENT_TYPES[type];
    const signature = document.signatures.find((candidate) => candidate.id === signatureId);
    const name = signature?.signerName ?? actorName;
    return (
      <ListRow
        key={id}
        icon={icon}
        title={name && type !== 'completed' ? `${label} by ${name}` : label}
        subtitle={joinDetails(formatDateTime(at), signature && formatResponseMethod(signature))}
      />
    );
  }

  return <Section title="Timeline">{document.timeline.map(renderEvent)}</Section>;
}
