import { assetUsageInputSchema } from '@company-manager/contract';
import { useRouteMutation } from '../../api/hooks';
import { useMembership } from '../../api/session-hooks';
import { ReadOnlyField } from '../../components/form/field-frame';
import { DateField, DecimalField, TextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useClientId } from '../../components/form/use-client-id';
import { useSchemaForm } from '../../components/form/use-schema-form';
import { useFormatters } from '../../formatting/use-formatters';
import type { ScreenProps } from '../../navigation/types';
import { memberSource } from '../people/picker-sources';

export function UsageFormScreen({ route }: ScreenProps<'AssetUsageForm'>) {
  const { asset } = route.params;
  const viewer = useMembership();
  const { getToday } = useFormatters();
  const memberId = asset.allocatedToType === 'member' ? asset.allocatedToId : viewer.memberId;
  const form = useSchemaForm(assetUsageInputSchema, { memberId, date: getToday() });
  const id = useClientId();
  const createUsage = useRouteMutation('createAssetUsage');

  return (
    <FormScreen
      form={form}
      onSubmit={(body) => createUsage.mutateAsync({ params: { id: asset.id }, body: { ...body, id } })}
    >
      <ReadOnlyField label="Asset" valueText={asset.name} />
      <TextField control={form.control} name="note" label="Used for" multiline />
      <DecimalField control={form.control} name="hours" label="Hours (optional)" />
      <DateField control={form.control} name="date" label="Date" />
      {asset.canManage && <PickerField control={form.control} name="memberId" label="Used by" source={memberSource} />}
    </FormScreen>
  );
}
