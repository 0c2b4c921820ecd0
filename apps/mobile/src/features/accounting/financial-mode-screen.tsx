import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import type { Confirmation } from '../../components/confirmation-dialog';
import { DetailHeader } from '../../components/detail-screen';
import { ScrollScreen } from '../../components/scroll-screen';
import { Section } from '../../components/section';
import { layout } from '../../theme';
import { BackfillSection } from './backfill-section';
import { LockDateRow } from './lock-date-row';
import { OpeningPreview } from './opening-preview';

const ACTIVATION_CONFIRMATION: Confirmation = {
  title: 'Turn financial mode on?',
  message: 'Existing stock, cash and open balances are posted as opening balances, dated today.',
  confirmLabel: 'Turn on',
  isDestructive: false,
  content: <OpeningPreview />,
};
const DEACTIVATION_CONFIRMATION: Confirmation = {
  title: 'Turn financial mode off?',
  message: 'The ledger is kept but hidden, and new activity is not posted to it.',
  confirmLabel: 'Turn off',
};

export function FinancialModeScreen() {
  const { financialMode } = useMembership().company;
  const setFinancialMode = useRouteMutation('setFinancialMode');
  return (
    <ScrollScreen>
      <DetailHeader title={financialMode ? 'Financial mode is on' : 'Financial mode is off'} />
      <View style={layout.paddedStack}>
        <Text variant="bodyLarge">
          In financial mode, every sale, purchase and payment is posted to a double-entry ledger, and the Accounting tab
          shows your reports.
        </Text>
        <ActionButton
          label={financialMode ? 'Turn financial mode off' : 'Turn financial mode on'}
          variant={financialMode ? 'destructive' : 'primary'}
          confirmation={financialMode ? DEACTIVATION_CONFIRMATION : ACTIVATION_CONFIRMATION}
          onPress={() => setFinancialMode.mutateAsync({ body: { financialMode: !financialMode } })}
        />
      </View>
      {financialMode && <BackfillSection />}
      <Section>
        <LockDateRow />
      </Section>
    </ScrollScreen>
  );
}
