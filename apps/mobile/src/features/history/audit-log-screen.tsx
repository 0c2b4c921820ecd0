import { AUDIT_ENTITIES, listAuditLogEntities, type AuditEntity, type AuditEvent } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList, useRouteQuery } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { OptionFilter, RecordFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { usePeriodPresets } from '../../components/list/periods';
import type { PickerItem } from '../../components/picker/picker-source';
import { DetailRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import { useReportFilters } from '../organisation/use-report-filters';
import { currentOrFormerMemberSource } from '../people/picker-sources';
import { useExportButton } from '../spreadsheets/use-export-button';
import { DETAIL_SCREEN_BY_ENTITY } from './detail-screens';
import { EventRow } from './event-row';
import { EventSheet } from './event-sheet';

function RecordEventSheet({ event, onClose }: { event: AuditEvent; onClose: () => void }) {
  const navigation = useAppNavigation();
  // A deleted record and an API key have no detail screen, and so no history route either.
  const { isSuccess: isReadable } = useRouteQuery('listRecordHistory', {
    params: { entity: event.entity, id: event.entityId },
    query: { limit: 1 },
  });
  const detailScreen = isReadable ? DETAIL_SCREEN_BY_ENTITY[event.entity] : undefined;
  const openRecord =
    detailScreen &&
    (() => {
      onClose();
      navigation.push(detailScreen, { id: event.entityId });
    });
  return (
    <EventSheet event={event} onClose={onClose}>
      <DetailRow label="Record" value={formatRecordTitle(event)} onPress={openRecord} />
    </EventSheet>
  );
}

function formatRecordTitle({ entity, recordName }: AuditEvent): string {
  return joinDetails(AUDIT_ENTITIES[entity].label, recordName);
}

export function AuditLogScreen() {
  const viewer = useMembership();
  const reportFilters = useReportFilters({ period: usePeriodPresets().last30Days });
  const [actor, setActor] = useState<PickerItem>();
  const [entity, setEntity] = useState<AuditEntity>();
  const [selectedEvent, setSelectedEvent] = useState<AuditEvent>();
  const entityOptions = listAuditLogEntities(viewer, viewer.company).map((value) => ({
    value,
    label: AUDIT_ENTITIES[value].label,
  }));
  const query = { ...reportFilters.query, actorId: actor?.id, entity };
  useExportButton('audit_log', query);

  return (
    <>
      <ListScreen
        noun="change"
        icon="history"
        query={useRouteList('listAuditEvents', { query })}
        isFiltered
        filters={
          <>
            {reportFilters.chips}
            <RecordFilter allLabel="By anyone" source={currentOrFormerMemberSource} value={actor} onChange={setActor} />
            <OptionFilter
              title="Kind of record"
              allLabel="All records"
              options={entityOptions}
              value={entity}
              onChange={setEntity}
            />
          </>
        }
        renderItem={(event) => (
          <EventRow event={event} recordTitle={formatRecordTitle(event)} onPress={() => setSelectedEvent(event)} />
        )}
      />
      {selectedEvent && <RecordEventSheet event={selectedEvent} onClose={() => setSelectedEvent(undefined)} />}
    </>
  );
}
