import { useState } from 'react';
import { Text } from 'react-native-paper';
import { ConfirmationDialog } from '../../components/confirmation-dialog';
import { ListRow } from '../../components/rows';
import { SecondaryText } from '../../components/text';
import { useIsOnline } from '../../offline/hooks';
import { useAppTheme } from '../../theme';

interface RevocableRowProps {
  title: string;
  subtitle: string;
  actionLabel: string;
  consequence: string;
  onRevoke: () => Promise<unknown>;
}

/** A credential whose only action is to revoke it. Give it a `key`, so that a recycled row keeps no open dialog. */
export function RevocableRow({ title, subtitle, actionLabel, consequence, onRevoke }: RevocableRowProps) {
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isOnline) {
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<SecondaryText variant="bodySmall">Needs a connection</SecondaryText>}
      />
    );
  }
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Text variant="labelLarge" style={{ color: colors.error }}>
            {actionLabel}
          </Text>
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={`${actionLabel} “${title}”?`}
          message={consequence}
          confirmLabel={actionLabel}
          onConfirm={onRevoke}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
