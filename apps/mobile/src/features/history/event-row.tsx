import type { AuditEvent } from '@company-manager/contract';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { formatAction, formatActor, formatChange } from './event-text';

const MAX_SUMMARY_CHANGE_COUNT = 3;

interface EventRowProps {
  event: AuditEvent;
  /** Names the record, in a list that covers several. */
  recordTitle?: string;
  onPress: () => void;
}

export function EventRow({ event, recordTitle, onPress }: EventRowProps) {
  const formatters = useFormatters();
  const actionText = `${formatAction(event)} by ${formatActor(event)}`;
  // The initial values of a record are many, so only its sheet lists them.
  const changes = event.action === 'update' || event.childLabel ? event.changes : [];
  const omittedCount = changes.length - MAX_SUMMARY_CHANGE_COUNT;
  const lines = [
    joinDetails(recordTitle && actionText, formatters.formatDateTime(event.at)),
    ...changes
      .slice(0, MAX_SUMMARY_CHANGE_COUNT)
      .map((change) => `${change.label}: ${formatChange(event.action, change, formatters)}`),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ];
  return <ListRow title={recordTitle ?? actionText} subtitle={lines.join('\n')} onPress={onPress} />;
}
