import { IMPORT_ENTITIES, type ImportJob } from '@company-manager/contract';
import { View } from 'react-native';
import { ActionButton } from '../../components/action-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { Notice } from '../../components/notice';
import { ProgressBar } from '../../components/progress-bar';
import { DetailRow } from '../../components/rows';
import { SecondaryText } from '../../components/text';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { shareDownload } from '../../services/file-transfers';
import { layout } from '../../theme';
import { HistorySection } from '../history/history-section';
import { getImportStatus, isImportRunning } from './import-text';
import { useImportJob } from './queries';
import { RowErrorSection } from './row-error-section';

function ImportProgress({ job: { rowsOk, skippedCount, rowCount } }: { job: ImportJob }) {
  return (
    <View style={layout.paddedStack}>
      <ProgressBar progress={(rowsOk + skippedCount) / rowCount} />
      <SecondaryText>You can leave this screen. The result stays under Import and export.</SecondaryText>
    </View>
  );
}

function ImportFailureDetails({ job: { id, status, skippedCount } }: { job: ImportJob }) {
  const services = useServices();
  if (status === 'done' && skippedCount === 0) {
    return null;
  }

  async function shareSkippedRows() {
    await shareDownload(services, await services.api.callRoute('getSkippedRows', { params: { id } }));
  }
  return (
    <View style={[layout.paddedStack, { paddingBottom: 0 }]}>
      {status === 'failed' && (
        <Notice
          tone="error"
          message="The import stopped early. The rows counted here were saved. Import the file again to add the rest."
        />
      )}
      {skippedCount > 0 && (
        <ActionButton
          label="Get the skipped rows"
          icon="export-variant"
          variant="secondary"
          onPress={shareSkippedRows}
        />
      )}
    </View>
  );
}

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>) {
  const { formatDateTime, formatQty } = useFormatters();
  return (
    <DetailScreen query={useImportJob(route.params.id)}>
      {(job) => (
        <>
          <DetailHeader
            title={IMPORT_ENTITIES[job.entity].label}
            figure={`${formatQty(job.rowsOk)} of ${formatQty(job.rowCount)}`}
            status={getImportStatus(job)}
            caption={joinDetails(job.fileName, formatDateTime(job.createdAt))}
          />
          <DetailRow label="Created" value={formatQty(job.createdCount)} />
          <DetailRow label="Updated" value={formatQty(job.updatedCount)} />
          {job.unchangedCount > 0 && <DetailRow label="Unchanged" value={formatQty(job.unchangedCount)} />}
          <DetailRow label="Skipped" value={formatQty(job.skippedCount)} />
          {isImportRunning(job) ? <ImportProgress job={job} /> : <ImportFailureDetails job={job} />}
          <RowErrorSection rowErrors={job.rowErrors} />
          <HistorySection entity="imports" id={job.id} />
        </>
      )}
    </DetailScreen>
  );
}
