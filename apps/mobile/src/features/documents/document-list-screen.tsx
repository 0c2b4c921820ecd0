import {
  DOCUMENT_KIND_LABELS,
  DOCUMENT_STATUS_LABELS,
  type DocumentKind,
  type DocumentStatus,
} from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { Chip, createOptions } from '../../components/chip';
import { OptionFilter } from '../../components/list/filters';
import { ListScreen } from '../../components/list/list-screen';
import { ListRow } from '../../components/rows';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useImportAction } from '../spreadsheets/use-import-action';
import { formatExpiry, getDocumentStatus } from './document-text';

const KIND_OPTIONS = createOptions(DOCUMENT_KIND_LABELS);
const STATUS_OPTIONS = createOptions(DOCUMENT_STATUS_LABELS);

export function DocumentListScreen({ route }: Partial<ScreenProps<'DocumentList'>>) {
  const navigation = useAppNavigation();
  const openImport = useImportAction();
  const canCreate = usePermission('documents.manage');
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<DocumentKind>();
  const [status, setStatus] = useState<DocumentStatus>();
  const [awaitingMySignature, setAwaitingMySignature] = useState(route?.params?.awaitingMySignature ?? false);
  const [expiresSoon, setExpiresSoon] = useState(route?.params?.expiresSoon ?? false);
  const query = { search, kind, status, awaitingMySignature, expiresSoon };

  return (
    <ListScreen
      noun="document"
      icon="file-sign"
      emptyMessage={
        canCreate
          ? 'Store contracts and licences, and send them for signing.'
          : 'Documents that you are asked to sign appear here.'
      }
      query={useRouteList('listDocuments', { query })}
      onSearch={setSearch}
      isFiltered={Object.values(query).some(Boolean)}
      filters={
        <>
          <Chip
            label="For me to sign"
            isSelected={awaitingMySignature}
            onPress={() => setAwaitingMySignature(!awaitingMySignature)}
          />
          <Chip label="Expires soon" isSelected={expiresSoon} onPress={() => setExpiresSoon(!expiresSoon)} />
          <OptionFilter title="Kind" allLabel="All kinds" options={KIND_OPTIONS} value={kind} onChange={setKind} />
          <OptionFilter
            title="Status"
            allLabel="Any status"
            options={STATUS_OPTIONS}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      onCreate={canCreate ? () => navigation.navigate('DocumentForm') : undefined}
      onImport={openImport}
      renderItem={(document) => (
        <ListRow
          title={document.title}
          subtitle={joinDetails(DOCUMENT_KIND_LABELS[document.kind], formatExpiry(document))}
          status={
            document.awaitingMySignature ? { label: 'For you to sign', tone: 'warning' } : getDocumentStatus(document)
          }
          onPress={() => navigation.push('DocumentDetail', { id: document.id })}
        />
      )}
    />
  );
}
