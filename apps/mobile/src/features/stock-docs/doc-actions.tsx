import { STOCK_DOC_TYPE_LABELS, type StockDoc } from '@company-manager/contract';
import { View } from 'react-native';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { ActionButton } from '../../components/action-button';
import { Button } from '../../components/button';
import { useAppNavigation } from '../../navigation/hooks';
import { layout } from '../../theme';
import { isOperationType } from './doc-types';
import { VoidDocButton } from './void-doc-button';

export function DraftActions({ draft, onPost }: { draft: StockDoc; onPost: () => Promise<unknown> }) {
  const navigation = useAppNavigation();
  const discardStockDoc = useRouteMutation('discardStockDoc');
  const { id, type } = draft;

  async function discardAndGoBack() {
    await discardStockDoc.mutateAsync({ params: { id } });
    navigation.goBack();
  }

  return (
    <View style={layout.paddedStack}>
      <ActionButton label="Post" onPress={onPost} />
      {isOperationType(type) && (
        <Button
          label="Edit draft"
          variant="secondary"
          onPress={() => navigation.push('StockDocForm', { type, draft })}
        />
      )}
      <ActionButton
        label="Discard draft"
        variant="destructive"
        confirmation={{
          title: `Discard this draft ${STOCK_DOC_TYPE_LABELS[type].toLowerCase()}?`,
          message: 'It will be deleted. It has not changed any stock.',
          confirmLabel: 'Discard',
        }}
        onPress={discardAndGoBack}
      />
    </View>
  );
}

function ReturnButton({ doc }: { doc: StockDoc }) {
  const navigation = useAppNavigation();
  const { data: remainder } = useRouteQuery('getStockDocRemainder', { params: { id: doc.id } });
  return (
    remainder?.lines.some((line) => line.qty > 0) && (
      <Button
        label="Return items"
        variant="secondary"
        onPress={() => navigation.push('ReturnForm', { doc, remainder })}
      />
    )
  );
}

export function PostedActions({ doc }: { doc: StockDoc }) {
  return (
    <View style={layout.paddedStack}>
      {(doc.type === 'sale' || doc.type === 'purchase') && <ReturnButton doc={doc} />}
      {!doc.needsReview && <VoidDocButton doc={doc} />}
    </View>
  );
}
