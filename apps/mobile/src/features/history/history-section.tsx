import type { AuditEntity, AuditEvent } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { Section } from '../../components/section';
import { EventRow } from './event-row';
import { EventSheet } from './event-sheet';

const PAGE_SIZE = 10;

/** The last section of every detail screen: who changed what, and when. */
export function HistorySection({ entity, id }: { entity: AuditEntity; id: string }) {
  const [selectedEvent, setSelectedEvent] = useState<AuditEvent>();
  return (
    <Section title="History">
      <PagedRows
        query={useRouteList('listRecordHistory', { params: { entity, id }, query: { limit: PAGE_SIZE } })}
        emptyMessage="No changes yet."
        renderItem={(event) => <EventRow key={event.id} event={event} onPress={() => setSelectedEvent(event)} />}
      />
      {selectedEvent && <EventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />}
    </Section>
  );
}
