import { assetAllocationInputSchema } from '@company-manager/contract';
import { useWatch } from 'react-hook-form';
import { useRouteMutation, useRouteQuery } from '../../api/hooks';
import { ChipGroup, createOptions } from '../../components/chip';
import { FieldFrame, ReadOnlyField } from '../../components/form/field-frame';
import { FormScreen } from '../../components/form/form-screen';
import { PickerField } from '../../components/form/picker-field';
import { useSchemaForm } from '../../components/form/use-schema-form';
import type { ScreenProps } from '../../navigation/types';
import { branchSource } from '../organisation/picker-sources';
import { memberSource } from '../people/picker-sources';

const HOLDER_TYPE_OPTIONS = createOptions({ member: 'A person', branch: 'A branch' });

export function AllocationFormScreen({ route: { params } }: ScreenProps<'AssetAllocationForm'>) {
  const form = useSchemaForm(assetAllocationInputSchema, { allocatedToType: 'member' });
  const holderType = useWatch({ control: form.control, name: 'allocatedToType' });
  const { data: asset } = useRouteQuery('getAsset', { params });
  const allocateAsset = useRouteMutation('allocateAsset');

  return (
    <FormScreen form={form} submitLabel="Allocate" onSubmit={(body) => allocateAsset.mutateAsync({ params, body })}>
      <ReadOnlyField label="Asset" valueText={asset?.name} />
      <FieldFrame label="Allocate to">
        <ChipGroup
          options={HOLDER_TYPE_OPTIONS}
          value={holderType}
          onChange={(allocatedToType) => form.reset({ allocatedToType, allocatedToId: '' })}
        />
      </FieldFrame>
      {holderType === 'member' && (
        <PickerField control={form.control} name="allocatedToId" label="Person" source={memberSource} />
      )}
      {holderType === 'branch' && (
        <PickerField control={form.control} name="allocatedToId" label="Branch" source={branchSource} />
      )}
    </FormScreen>
  );
}
