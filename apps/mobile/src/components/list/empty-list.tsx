import type { IconName } from '../icon';
import { EmptyState, type Action } from '../states';

export interface EmptyListProps {
  /** Lowercase and singular, as in "Create first product". */
  noun: string;
  pluralNoun?: string;
  icon: IconName;
  /** Explains what the list will hold. */
  emptyMessage?: string;
  /** Omit these for a role that may not create or import. */
  onCreate?: () => void;
  onImport?: () => void;
}

export function EmptyList({ noun, pluralNoun = `${noun}s`, icon, emptyMessage, onCreate, onImport }: EmptyListProps) {
  const actions: Action[] = [
    ...(onCreate ? [{ label: `Create first ${noun}`, onPress: onCreate }] : []),
    ...(onImport ? [{ label: 'Import from Excel', onPress: onImport }] : []),
  ];
  return <EmptyState icon={icon} title={`No ${pluralNoun} yet`} message={emptyMessage} actions={actions} />;
}
