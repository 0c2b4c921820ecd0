import { ActionButton } from './action-button';

interface ArchiveButtonProps {
  record: { name: string; archived: boolean };
  /** States what archiving does. */
  consequence: string;
  onChange: (archived: boolean) => Promise<unknown>;
}

/** Archives a record after a confirmation, or restores an archived one. */
export function ArchiveButton({ record, consequence, onChange }: ArchiveButtonProps) {
  if (record.archived) {
    return <ActionButton label="Restore" variant="secondary" onPress={() => onChange(false)} />;
  }
  return (
    <ActionButton
      label="Archive"
      variant="destructive"
      confirmation={{ title: `Archive ${record.name}?`, message: consequence, confirmLabel: 'Archive' }}
      onPress={() => onChange(true)}
    />
  );
}
