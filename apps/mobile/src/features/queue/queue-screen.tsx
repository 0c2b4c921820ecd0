import { FlashList } from '@shopify/flash-list';
import { use, useMemo } from 'react';
import { View } from 'react-native';
import { MembershipContext } from '../../api/session-hooks';
import { ActionButton } from '../../components/action-button';
import { ColumnRow } from '../../components/adaptive-rows';
import { BottomBar } from '../../components/bottom-bar';
import { Notice } from '../../components/notice';
import { ListRow } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { createInstantFormatters } from '../../formatting/dates';
import { useAppNavigation } from '../../navigation/hooks';
import type { StoredCommand } from '../../offline/command-queue';
import { useQueuedCommands } from '../../offline/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import type { QueuedSaleData } from '../sales/queries';
import { getCommandStatus } from './command-status';

function useRetryCommands(): (commands: StoredCommand[]) => Promise<void> {
  const { commandQueue, synchroniser } = useServices();
  return async (commands) => {
    await commandQueue.retryCommands(commands.map((command) => command.id));
    await synchroniser.synchroniseNow();
  };
}

function RejectionDetails({ command, message }: { command: StoredCommand; message: string }) {
  const { commandQueue } = useServices();
  const retryCommands = useRetryCommands();

  return (
    <View style={layout.paddedStack}>
      <Notice tone="error" message={message} />
      <ColumnRow>
        <ActionButton label="Try again" variant="secondary" worksOffline onPress={() => retryCommands([command])} />
        <ActionButton
          label="Discard"
          variant="destructive"
          worksOffline
          confirmation={{
            title: `Discard “${command.title}”?`,
            message: 'The company will have no record of it.',
            confirmLabel: 'Discard for good',
          }}
          onPress={() => commandQueue.deleteCommand(command.id)}
        />
      </ColumnRow>
    </View>
  );
}

/** A sale of the selected company opens its receipt. */
function CommandRow({ command }: { command: StoredCommand }) {
  const navigation = useAppNavigation();
  const membership = use(MembershipContext);
  // A member who has left has no company, so times are in the phone's zone.
  const { locale, timeZone } = useServices().adapters.regionalSettings;
  const { formatDateTime } = useMemo(() => createInstantFormatters(locale, timeZone), [locale, timeZone]);
  const hasReceipt = command.routeName === 'createSale' && command.companyId === membership?.companyId;
  const openReceipt = () => navigation.push('Receipt', { receipt: (command.localData as QueuedSaleData).receipt });
  return (
    <ListRow
      title={command.title}
      subtitle={formatDateTime(command.createdAt)}
      status={getCommandStatus(command)}
      onPress={hasReceipt ? openReceipt : undefined}
    />
  );
}

export function QueueScreen() {
  const { synchroniser } = useServices();
  const commands = useQueuedCommands();
  const rejectedCommands = commands.filter((command) => command.rejectionMessage !== null);
  const retryCommands = useRetryCommands();

  return (
    <View style={layout.fill}>
      {commands.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          title="Everything has been sent"
          message="Sales and clock events wait here while you have no connection."
        />
      ) : (
        <FlashList
          data={commands}
          keyExtractor={(command) => command.id}
          renderItem={({ item: command }) => (
            <>
              <CommandRow command={command} />
              {command.rejectionMessage && (
                <RejectionDetails key={command.id} command={command} message={command.rejectionMessage} />
              )}
            </>
          )}
        />
      )}
      <BottomBar>
        {rejectedCommands.length > 1 && (
          <ActionButton
            label="Try all again"
            variant="secondary"
            worksOffline
            onPress={() => retryCommands(rejectedCommands)}
          />
        )}
        <ActionButton label="Sync now" icon="sync" worksOffline onPress={() => synchroniser.synchroniseNow()} />
      </BottomBar>
    </View>
  );
}
