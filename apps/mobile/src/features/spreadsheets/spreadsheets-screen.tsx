import { IMPORT_ENTITIES, listImportEntities, type ImportSummary } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { PagedList } from '../../components/list/paged-list';
import { OptionSheet } from '../../components/picker/option-sheet';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { getImportStatus, isImportRunning } from './import-text';
import { useImportJob } from './queries';

function ImportRow({ job }: { job: ImportSummary }) {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  return (
    <ListRow
      title={joinDetails(IMPORT_ENTITIES[job.entity].label, formatCount(job.rowCount, 'row'))}
      subtitle={joinDetails(job.fileName, formatDateTime(job.createdAt))}
      status={getImportStatus(job)}
      onPress={() => navigation.push('ImportDetail', { id: job.id })}
    />
  );
}

function RunningImportRow({ job }: { job: ImportSummary }) {
  return <ImportRow job={useImportJob(job.id).data ?? job} />;
}

export function SpreadsheetsScreen() {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const [isEntitySheetOpen, setIsEntitySheetOpen] = useState(false);
  const entityOptions = listImportEntities(membership, membership.company).map((value) => ({
    value,
    label: IMPORT_ENTITIES[value].label,
  }));

  const header = (
    <>
      <ListRow icon="tray-arrow-down" title="Import from Excel" onPress={() => setIsEntitySheetOpen(true)} />
      <ListRow icon="export-variant" title="Export to Excel" onPress={() => navigation.navigate('Export')} />
      <Section title="Import history" />
    </>
  );
  return (
    <>
      <PagedList
        query={useRouteList('listImports', {})}
        header={header}
        emptyState={
          <EmptyState
            icon="file-excel-outline"
            title="No imports yet"
            message="Each import and its result stays here."
          />
        }
        renderItem={(job) => (isImportRunning(job) ? <RunningImportRow job={job} /> : <ImportRow job={job} />)}
      />
      {isEntitySheetOpen && (
        <OptionSheet
          title="What do you want to import?"
          options={entityOptions}
          onSelect={(entity) => navigation.navigate('Import', { entity })}
          onClose={() => setIsEntitySheetOpen(false)}
        />
      )}
    </>
  );
}
