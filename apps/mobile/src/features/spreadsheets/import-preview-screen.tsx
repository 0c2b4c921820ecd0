import {
  ApiError,
  IMPORT_ENTITIES,
  isApiError,
  type ColumnMapping,
  type ImportPreview,
} from '@company-manager/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/error-messages';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { DetailHeader } from '../../components/detail-screen';
import { Notice } from '../../components/notice';
import { QueryView } from '../../components/query-view';
import { DetailRow, ListRow } from '../../components/rows';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { EmptyState } from '../../components/states';
import { formatCount, joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../theme';
import { formatValue } from '../history/event-text';
import { AmbiguousColumnSection } from './ambiguous-column-section';
import { ColumnMappingSection, formatSheetColumn } from './column-mapping-section';
import { PLANNED_OUTCOME_STATUSES } from './import-text';
import { useImportPreview } from './queries';
import { RowErrorSection } from './row-error-section';

interface PreviewSummaryProps {
  preview: ImportPreview;
  onMapColumn: (columnKey: string, sheetColumnIndex: number | null) => void;
}

function PreviewSummary({ preview, onMapColumn }: PreviewSummaryProps) {
  const { formatQty } = useFormatters();
  const [ambiguousColumn] = preview.ambiguousColumns;
  if (ambiguousColumn) {
    return (
      <AmbiguousColumnSection ambiguousColumn={ambiguousColumn} columns={preview.columns} onChange={onMapColumn} />
    );
  }
  if (preview.status === 'missing_columns') {
    const error = new ApiError('missing_columns', { columnNames: preview.missingColumnNames });
    return (
      <View style={layout.paddedStack}>
        <Notice tone="error" message={`${getErrorMessage(error)} Only the first sheet is read.`} />
      </View>
    );
  }
  const ignoredColumns = preview.sheetColumns.filter(
    ({ index }) => !preview.columns.some((column) => column.sheetColumnIndex === index),
  );
  return (
    <>
      <DetailRow label="To create" value={formatQty(preview.createdCount)} />
      <DetailRow label="To update" value={formatQty(preview.updatedCount)} />
      {preview.unchangedCount > 0 && <DetailRow label="Unchanged" value={formatQty(preview.unchangedCount)} />}
      <DetailRow label="To skip" value={formatQty(preview.skippedCount)} />
      {ignoredColumns.length > 0 && (
        <View style={[layout.paddedStack, { paddingBottom: 0 }]}>
          <Notice
            tone="warning"
            message={`Columns that are not imported: ${ignoredColumns.map(formatSheetColumn).join(', ')}.`}
          />
        </View>
      )}
    </>
  );
}

function FirstRowsSection({ rows }: { rows: ImportPreview['firstRows'] }) {
  const formatters = useFormatters();
  return (
    <Section title="First rows, as read">
      {rows.map(({ rowNumber, outcome, cells }) => (
        <ListRow
          key={rowNumber}
          title={`Row ${rowNumber}`}
          subtitle={cells
            .map(({ label, type, value }) => `${label}: ${formatValue(type, value, formatters)}`)
            .join('\n')}
          status={PLANNED_OUTCOME_STATUSES[outcome]}
        />
      ))}
    </Section>
  );
}

interface ImportButtonProps {
  preview: ImportPreview;
  /** `preview` belongs to the previous column mapping. */
  isPreviewStale: boolean;
  onPress: () => Promise<void>;
}

function ImportButton({ preview, isPreviewStale, onPress }: ImportButtonProps) {
  if (isPreviewStale) {
    return <ActionButton label="Checking the rows…" isDisabled onPress={onPress} />;
  }
  if (preview.status !== 'ready') {
    return <ActionButton label="Import" isDisabled onPress={onPress} />;
  }
  const changeCount = preview.createdCount + preview.updatedCount;
  return (
    <ActionButton
      label={`Import ${formatCount(changeCount, 'row')}`}
      isDisabled={changeCount === 0}
      onPress={onPress}
    />
  );
}

export function ImportPreviewScreen({ route }: ScreenProps<'ImportPreview'>) {
  const { entity, fileKey, fileName } = route.params;
  const navigation = useAppNavigation();
  const [columnMapping, setColumnMapping] = useState<ColumnMapping>({});
  const query = useImportPreview({ entity, fileKey, columnMapping });
  const createImport = useRouteMutation('createImport');

  function mapColumn(columnKey: string, sheetColumnIndex: number | null) {
    setColumnMapping({ ...columnMapping, [columnKey]: sheetColumnIndex });
  }

  async function startImport() {
    // Each upload is imported once, so its key also serves as the idempotency key.
    const { id } = await createImport.mutateAsync({ body: { id: fileKey, entity, fileKey, fileName, columnMapping } });
    navigation.pop(2);
    navigation.navigate('ImportDetail', { id });
  }

  if (isApiError(query.error) && query.error.status === 409) {
    const actions = [{ label: 'Choose another file', onPress: () => navigation.goBack() }];
    return (
      <EmptyState
        icon="file-alert-outline"
        title={`${fileName} cannot be imported`}
        message={getErrorMessage(query.error)}
        actions={actions}
      />
    );
  }
  return (
    <QueryView query={query}>
      {(preview) => (
        <>
          <ScrollScreen>
            <DetailHeader
              title={IMPORT_ENTITIES[entity].label}
              figure={formatCount(preview.rowCount, 'row')}
              caption={joinDetails(
                fileName,
                `Sheet “${preview.sheetName}”`,
                `Headers in row ${preview.headerRowNumber}`,
              )}
            />
            <PreviewSummary preview={preview} onMapColumn={mapColumn} />
            <RowErrorSection rowErrors={preview.rowErrors} />
            <ColumnMappingSection preview={preview} onChange={mapColumn} />
            <FirstRowsSection rows={preview.firstRows} />
          </ScrollScreen>
          <BottomBar>
            <ImportButton preview={preview} isPreviewStale={query.isPlaceholderData} onPress={startImport} />
          </BottomBar>
        </>
      )}
    </QueryView>
  );
}
