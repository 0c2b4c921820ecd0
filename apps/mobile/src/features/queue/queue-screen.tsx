import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/action-button';
import { BottomBar } from '../../components/bottom-bar';
import { Notice } from '../../components/notice';
import { ListRow } from '../../components/rows';
import { EmptyState } from '../../components/states';
import { createInstantFormatters } from '../../formatting/dates';
import type { StoredCommand } from '../../offline/command-queue';
import { useQueuedCommands } from '../../offline/hooks';
import { useServices } from '../../services/context';
import { layout } from '../../theme';
import { getCommandStatus } from './command-status';

function RejectionDetails({ command, message }: { command: StoredCommand; message: string }) {
  const { commandQueue, synchroniser } = useServices();

  async function retryCommand() {
    await commandQueue.retryCommand(command.id);
    await synchroniser.synchroniseNow();
  }

  return (
    <View style={layout.paddedStack}>
      <Notice tone="error" message={message} />
      <View style={layout.row}>
        <ActionButton label="Try again" variant="secondary" worksOffline style={layout.fill} onPress={retryCommand} />
        <ActionButton
          label="Discard"
          variant="destructive"
          worksOffline
          style={layout.fill}
          confirmation={{
            title: `Discard “${command.title}”?`,
            message: 'The company will have no record of it.',
            confirmLabel: 'Discard for good',
          }}
          onPress={() => commandQueue.deleteCommand(command.id)}
        />
      </View>
    </View>
  );
}

export function QueueScreen() {
  const { synchroniser, adapters } = useServices();
  const commands = useQueuedCommands();
  // A member who has left has no company, so times are in the phone's zone.
  const { locale, timeZone } = adapters.regionalSettings;
  const { formatDateTime } = useMemo(() => createInstantFormatters(locale, timeZone), [locale, timeZone]);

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
              <ListRow
                title={command.title}
                subtitle={formatDateTime(command.createdAt)}
                status={getCommandStatus(command)}
              />
              {command.rejectionMessage && (
                <RejectionDetails key={command.id} command={command} message={command.rejectionMessage} />
              )}
            </>
          )}
        />
      )}
      <BottomBar>
        <ActionButton label="Sync now" icon="sync" worksOffline onPress={() => synchroniser.synchroniseNow()} />
      </BottomBar>
    </View>
  );
}
