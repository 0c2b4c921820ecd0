import { OPEN_DOCUMENT_STATUSES, type DocumentDetail, type Signature } from '@company-manager/contract';
import { Image, StyleSheet, View } from 'react-native';
import { usePermission } from '../../api/session-hooks';
import { Button } from '../../components/button';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import type { Status } from '../../components/status-chip';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { layout, signatureColors, spacing } from '../../theme';
import { usePersonLink } from '../people/use-person-link';
import { useSignatureImagesQuery } from './queries';

const SIGNATURE_STATUSES: Record<Signature['status'], Status> = {
  pending: { label: 'Not signed', tone: 'neutral' },
  signed: { label: 'Signed', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
};

function SignerRow({ signature, imageUri }: { signature: Signature; imageUri: string | undefined }) {
  const { signerName, signerMemberId, contactId, signedAt, declineReason, hasEmail, status } = signature;
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const canReadContacts = usePermission('contacts.read');
  const openPerson = usePersonLink(signerMemberId);
  const pendingNote = hasEmail ? null : 'Cannot be reached by email';
  return (
    <ListRow
      title={signerName}
      subtitle={signedAt ? formatDateTime(signedAt) : (declineReason ?? pendingNote)}
      status={SIGNATURE_STATUSES[status]}
      leading={imageUri ? <Image source={{ uri: imageUri }} resizeMode="contain" style={styles.image} /> : null}
      onPress={contactId && canReadContacts ? () => navigation.push('ContactDetail', { id: contactId }) : openPerson}
    />
  );
}

export function SignersSection({ document }: { document: DocumentDetail }) {
  const navigation = useAppNavigation();
  const { data: imageUriById } = useSignatureImagesQuery(document);
  const pendingContacts = document.signatures.filter(({ contactId, status }) => contactId && status === 'pending');
  const canSignInPerson = document.canManage && OPEN_DOCUMENT_STATUSES.includes(document.status);
  return (
    <Section title="Signers">
      {document.signatures.map((signature) => (
        <SignerRow key={signature.id} signature={signature} imageUri={imageUriById?.[signature.id]} />
      ))}
      {canSignInPerson && pendingContacts.length > 0 && (
        <View style={layout.paddedStack}>
          {pendingContacts.map((signature) => (
            <Button
              key={signature.id}
              label={`Let ${signature.signerName} sign in person`}
              variant="secondary"
              onPress={() => navigation.navigate('SignDocument', { document, signature })}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 44, borderRadius: spacing.xs, backgroundColor: signatureColors.background },
});
