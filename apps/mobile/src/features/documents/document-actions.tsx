import { OPEN_DOCUMENT_STATUSES, type DocumentDetail } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { Button } from '../../components/button';
import { useToast } from '../../components/toast';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { useServices } from '../../services/context';
import { renderCertificate } from './certificate';
import { fetchSignatureImages, useDocumentUpload } from './queries';

export function DraftActions({ document }: { document: DocumentDetail }) {
  const navigation = useAppNavigation();
  const upload = useDocumentUpload(document.id);
  if (upload && !upload.errorMessage) {
    return null;
  }
  return (
    <>
      {document.fileKey && (
        <Button
          label="Send for signing"
          icon="send-outline"
          onPress={() => navigation.navigate('SendDocument', { document })}
        />
      )}
      <Button label="Edit" variant="text" onPress={() => navigation.navigate('DocumentForm', { document })} />
    </>
  );
}

export function SigningActions({ document }: { document: DocumentDetail }) {
  const services = useServices();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const showToast = useToast();
  const { company, memberId } = useMembership();
  const remindSigners = useRouteMutation('remindSigners');
  const ownSignature = document.signatures.find(({ signerMemberId }) => signerMemberId === memberId);
  const canRemind =
    document.canManage &&
    OPEN_DOCUMENT_STATUSES.includes(document.status) &&
    document.signatures.some(({ status, hasEmail }) => status === 'pending' && hasEmail);

  async function sendReminder() {
    await remindSigners.mutateAsync({ params: { id: document.id } });
    showToast('The reminder is on its way.');
  }

  async function shareCertificate() {
    const imageUriById = await fetchSignatureImages(services, document.id);
    const html = renderCertificate({ company, document, imageUriById }, formatters);
    await services.adapters.printer.sharePdf(html, `Certificate ${document.title}`);
  }

  return (
    <>
      {document.awaitingMySignature && ownSignature && (
        <Button
          label="Review and sign"
          icon="draw"
          onPress={() => navigation.navigate('SignDocument', { document, signature: ownSignature })}
        />
      )}
      {canRemind && <ActionButton label="Send a reminder" variant="text" onPress={sendReminder} />}
      {document.signatures.every(({ status }) => status === 'signed') && (
        <ActionButton label="Share certificate" icon="certificate-outline" onPress={shareCertificate} />
      )}
    </>
  );
}
