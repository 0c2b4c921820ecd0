import { type ContactType } from '@company-manager/contract';
import { DetailRow } from '../../components/rows';
import { useAppNavigation } from '../../navigation/hooks';
import { CONTACT_TYPE_LABELS } from './contact-text';

/** Names a record's customer or supplier, if it has one, and opens them. */
export function ContactRow({ type, id, name }: { type: ContactType; id: string | null; name: string | null }) {
  const navigation = useAppNavigation();
  return (
    id !== null && (
      <DetailRow
        label={CONTACT_TYPE_LABELS[type]}
        value={name}
        onPress={() => navigation.push('ContactDetail', { id })}
      />
    )
  );
}
