import { ApiError } from '@company-manager/contract';
import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { Button } from '../../components/button';
import { DetailHeader } from '../../components/detail-screen';
import { SecondaryText } from '../../components/text';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/context';
import { uploadFile } from '../../services/file-transfers';
import { layout, spacing } from '../../theme';
import { openDocumentFile } from './queries';
import { SignaturePad, type SignaturePadHandle } from './signature-pad';

// The signature pad cannot scroll, so larger text around it would cover the rest of a small screen.
const MAX_PAD_FONT_SCALE = 1.2;

export function SignDocumentScreen({ route }: ScreenProps<'SignDocument'>) {
  const { document, signature } = route.params;
  const services = useServices();
  const navigation = useAppNavigation();
  const signDocument = useRouteMutation('signDocument');
  const declineDocument = useRouteMutation('declineDocument');
  const padRef = useRef<SignaturePadHandle>(null);
  const [viewedSha256, setViewedSha256] = useState('');
  const params = { id: document.id };
  const contactId = signature.contactId ?? undefined;

  // On iOS, a stroke to the right would otherwise start the back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function closeScreen() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function confirmSignature() {
    const pngBase64 = await padRef.current?.exportPngBase64();
    if (!pngBase64) {
      throw new ApiError('empty_signature');
    }
    const image = await services.adapters.files.createFile('signature.png', pngBase64);
    const imageKey = await uploadFile(services, image, 'signature');
    await signDocument.mutateAsync({ params, body: { sha256: viewedSha256, imageKey, contactId } });
    services.adapters.haptics.signalSuccess();
    closeScreen();
  }

  async function confirmDecline(reason: string) {
    await declineDocument.mutateAsync({ params, body: { reason, contactId } });
    closeScreen();
  }

  return (
    <View style={layout.fill}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <DetailHeader title={document.title} />
        <View style={[layout.paddedStack, { gap: spacing.sm }]}>
          <Text variant="titleMedium">1. Read the document</Text>
          {viewedSha256 === '' && <SecondaryText>You can sign once you have opened it.</SecondaryText>}
          <ActionButton
            label="Open document"
            icon={viewedSha256 ? 'check' : 'file-eye-outline'}
            variant={viewedSha256 ? 'secondary' : 'primary'}
            onPress={() => openDocumentFile(services, document.id).then(setViewedSha256)}
          />
          <ActionButton
            label="Decline to sign"
            variant="text"
            confirmation={{
              title: `Decline ${document.title}?`,
              message: 'Nobody can sign it afterwards. The sender sees your reason.',
              reasonLabel: 'Reason',
              confirmLabel: 'Decline document',
            }}
            onPress={confirmDecline}
          />
        </View>
      </ScrollView>
      {viewedSha256 !== '' && (
        <BottomBar>
          <View style={layout.row}>
            <Text variant="titleMedium" maxFontSizeMultiplier={MAX_PAD_FONT_SCALE} style={layout.fill}>
              2. Draw your signature
            </Text>
            <Button label="Clear" variant="text" onPress={() => padRef.current?.clearStrokes()} />
          </View>
          <SignaturePad ref={padRef} />
          <SecondaryText variant="bodySmall" maxFontSizeMultiplier={MAX_PAD_FONT_SCALE}>
            You sign electronically as {signature.signerName}.
          </SecondaryText>
          <ActionButton label="Confirm signature" onPress={confirmSignature} />
        </BottomBar>
      )}
    </View>
  );
}
