import type { AuditEvent } from '@company-manager/contract';
import type { PropsWithChildren } from 'react';
import { DetailRow } from '../../components/rows';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { formatAction, formatActor, formatChange } from './event-text';

/** Shows every field of one event. `children` are extra rows above the actor. */
export function EventSheet({
  event,
  onClose,
  children,
}: PropsWithChildren<{ event: AuditEvent; onClose: () => void }>) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { actorId, isActorReadable, action, changes } = event;

  function openPerson(id: string) {
    onClose();
    navigation.push('PersonDetail', { id });
  }

  return (
    <Sheet title={formatAction(event)} onClose={onClose}>
      {children}
      <DetailRow
        label="By"
        value={formatActor(event)}
        onPress={actorId && isActorReadable ? () => openPerson(actorId) : undefined}
      />
      <DetailRow label="When" value={formatters.formatDateTime(event.at)} />
      {changes.length > 0 && (
        <Section title={action === 'update' ? 'Changes' : 'Values'}>
          {changes.map((change) => (
            <DetailRow key={change.field} label={change.label} value={formatChange(action, change, formatters)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
