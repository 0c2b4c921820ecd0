import { DOCUMENT_KIND_LABELS } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { DeleteButton } from '../../components/delete-button';
import { DetailHeader, DetailScreen } from '../../components/detail-screen';
import { joinDetails } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { layout, spacing } from '../../theme';
import { HistorySection } from '../history/history-section';
import { DraftActions, SigningActions } from './document-actions';
import { formatExpiry, getDocumentStatus } from './document-text';
import { FilePanel } from './file-panel';
import { SignersSection } from './signers-section';
import { TimelineSection } from './timeline-section';
import { WithdrawButton } from './withdraw-button';

export function DocumentDetailScreen({ route: { params } }: ScreenProps<'DocumentDetail'>) {
  const deleteDocument = useRouteMutation('deleteDocument');
  return (
    <DetailScreen query={useRouteQuery('getDocument', { params })}>
      {(document) => (
        <>
          <DetailHeader
            title={document.title}
            status={getDocumentStatus(document)}
            caption={joinDetails(
              DOCUMENT_KIND_LABELS[document.kind],
              document.branchName ?? 'Company',
              formatExpiry(document),
            )}
          />
          <View style={[layout.paddedStack, { gap: spacing.sm, paddingBottom: 0 }]}>
            <FilePanel document={document} />
            {document.sentBy ? <SigningActions document={document} /> : <DraftActions document={document} />}
          </View>
          {document.sentBy && <SignersSection document={document} />}
          <TimelineSection document={document} />
          <WithdrawButton document={document} />
          {!document.sentBy && (
            <DeleteButton
              noun="document"
              recordName={document.title}
              consequence="Its file is deleted too. This cannot be undone."
              onDelete={() => deleteDocument.mutateAsync({ params })}
            />
          )}
          <HistorySection entity="documents" id={document.id} />
        </>
      )}
    </DetailScreen>
  );
}
