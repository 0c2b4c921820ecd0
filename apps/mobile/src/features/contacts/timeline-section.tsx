import { type ContactActivity } from '@company-manager/contract';
import { useState } from 'react';
import { useRouteList, useRouteMutation } from '../../api/hooks';
import { usePermission } from '../../api/session-hooks';
import { ConfirmationDialog } from '../../components/confirmation-dialog';
import { PagedRows } from '../../components/list/paged-rows';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { getVoidStatus } from '../../components/void-status';
import { joinDetails } from '../../formatting/text';
import { useFormatters } from '../../formatting/use-formatters';
import { useAppNavigation } from '../../navigation/hooks';
import { getActivityTitle } from './contact-text';
import { openTransaction } from './open-transaction';

function NoteRow({ activity }: { activity: ContactActivity }) {
  const { formatDate } = useFormatters();
  const canManage = usePermission('contacts.manage');
  const deleteNote = useRouteMutation('deleteContactNote');
  const [isOpen, setIsOpen] = useState(false);
  const title = joinDetails('Note', formatDate(activity.date), activity.authorName);
  return (
    <>
      <ListRow title={title} subtitle={activity.note} onPress={canManage ? () => setIsOpen(true) : undefined} />
      {isOpen && (
        <ConfirmationDialog
          title={title}
          message={activity.note ?? ''}
          confirmLabel="Delete note"
          cancelLabel="Keep note"
          onConfirm={() => deleteNote.mutateAsync({ params: { id: activity.sourceId } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TimelineSection({ contactId }: { contactId: string }) {
  const navigation = useAppNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const canManage = usePermission('contacts.manage');
  const addAction = { label: 'Add note', onPress: () => navigation.push('ContactNoteForm', { contactId }) };
  return (
    <Section title="Timeline" action={canManage ? addAction : undefined}>
      <PagedRows
        query={useRouteList('listContactActivity', { params: { id: contactId }, query: { limit: 10 } })}
        emptyMessage="Nothing has happened yet."
        renderItem={(activity) =>
          activity.amountMinor === null ? (
            <NoteRow key={activity.sourceId} activity={activity} />
          ) : (
            <ListRow
              key={activity.sourceId}
              title={getActivityTitle(activity)}
              subtitle={joinDetails(formatDate(activity.date), activity.note)}
              value={formatMoney(activity.amountMinor)}
              status={getVoidStatus(activity.isVoided)}
              onPress={() => openTransaction(navigation, activity)}
            />
          )
        }
      />
    </Section>
  );
}
