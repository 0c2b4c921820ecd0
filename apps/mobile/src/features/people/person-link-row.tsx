import { DetailRow } from '../../components/rows';
import { usePersonLink } from './use-person-link';

interface PersonLinkRowProps {
  label?: string;
  id: string | null;
  name: string | null;
}

/** Names a record's person, if it has one, and opens them if the viewer may read them. */
export function PersonLinkRow({ label = 'Person', id, name }: PersonLinkRowProps) {
  return <DetailRow label={label} value={name} onPress={usePersonLink(id)} />;
}
