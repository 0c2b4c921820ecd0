import { OPEN_DOCUMENT_STATUSES, type DocumentDetail } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { layout } from '../../theme';

export function WithdrawButton({ document }: { document: DocumentDetail }) {
  const withdrawDocument = useRouteMutation('withdrawDocument');
  if (!document.canManage || !OPEN_DOCUMENT_STATUSES.includes(document.status)) {
    return null;
  }
  return (
    <View style={layout.paddedStack}>
      <ActionButton
        label="Withdraw document"
        variant="destructive"
        confirmation={{
          title: `Withdraw ${document.title}?`,
          message: 'Anyone who has not signed can no longer open or sign it. This cannot be undone.',
          confirmLabel: 'Withdraw',
        }}
        onPress={() => withdrawDocument.mutateAsync({ params: { id: document.id } })}
      />
    </View>
  );
}
