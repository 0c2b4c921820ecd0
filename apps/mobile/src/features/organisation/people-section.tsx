import type { InputOf } from '@company-manager/contract';
import { useRouteList } from '../../api/hooks';
import { PagedRows } from '../../components/list/paged-rows';
import { Section } from '../../components/section';
import type { Action } from '../../components/states';
import { PersonRow } from '../people/person-row';

/** Lists the active and invited people who match `filter`. */
export function PeopleSection({ filter, action }: { filter: InputOf<'listMembers'>['query']; action?: Action }) {
  return (
    <Section title="People" action={action}>
      <PagedRows
        query={useRouteList('listMembers', { query: { ...filter, excludeLeft: true, limit: 10 } })}
        emptyMessage="Nobody yet."
        renderItem={(member) => <PersonRow key={member.id} member={member} />}
      />
    </Section>
  );
}
