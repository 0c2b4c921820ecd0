import { shiftInputSchema, type MemberName } from '@company-manager/contract';
import { addDays, canManageMember, convertToInstant, type Role } from '@company-manager/domain';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { PickerSource } from '../../components/picker/picker-source';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { memberSource } from '../people/picker-sources';
import { FallbackTimeZoneNotice, InstantField } from './instant-field';

function createManagedMemberSource(role: Role): PickerSource<MemberName> {
  return {
    ...memberSource,
    queryKey: [...memberSource.queryKey, 'managed'],
    async fetchPage(services, paging) {
      const page = await memberSource.fetchPage(services, paging);
      return { ...page, items: page.items.filter((member) => canManageMember({ role }, member)) };
    },
  };
}

export function ShiftFormScreen({ route }: ScreenProps<'ShiftForm'>) {
  const { role } = useMembership();
  const { getToday, timeZone } = useFormatters();
  const yesterday = addDays(getToday(), -1);
  const form = useSchemaForm(shiftInputSchema, {
    id: useClientId(),
    memberId: route.params.memberId,
    clockIn: convertToInstant({ date: yesterday, time: '09:00' }, timeZone).toISOString(),
    clockOut: convertToInstant({ date: yesterday, time: '17:00' }, timeZone).toISOString(),
  });
  const createShift = useRouteMutation('createShift');

  return (
    <FormScreen form={form} onSubmit={(body) => createShift.mutateAsync({ body })}>
      <PickerField control={form.control} name="memberId" label="Person" source={createManagedMemberSource(role)} />
      <FallbackTimeZoneNotice />
      <InstantField control={form.control} name="clockIn" label="Start" />
      <InstantField control={form.control} name="clockOut" label="End" />
      <PickerField
        control={form.control}
        name="branchId"
        label="Branch"
        source={branchSource}
        emptyLabel="The person’s branch"
      />
      <TextField control={form.control} name="reason" label="Reason" hint="The person sees this on the shift." />
    </FormScreen>
  );
}
