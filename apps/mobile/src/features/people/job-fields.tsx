import type { MemberInput } from '@company-manager/contract';
import { MAX_PAGE_SIZE } from '@company-manager/contract';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useRouteList } from '../../api/hooks';
import { ChipGroup } from '../../components/chip';
import { TextField } from '../../components/form/fields';
import { PickerField } from '../../components/form/picker-field';
import { departmentSource } from '../organisation/picker-sources';

/** The `departmentId` and `position` fields of the enclosing form. It suggests the chosen branches' positions. */
export function JobFields() {
  const { control, setValue } = useFormContext<MemberInput>();
  const [branchIds = [], position] = useWatch({ control, name: ['branchIds', 'position'] });
  const { data: positions = [] } = useRouteList('listPositions', { query: { limit: MAX_PAGE_SIZE } });
  const positionNames = new Set(
    positions.filter(({ branchId }) => branchIds.includes(branchId)).map(({ name }) => name),
  );
  return (
    <>
      <PickerField
        control={control}
        name="departmentId"
        label="Department"
        source={departmentSource}
        emptyLabel="None"
      />
      <View>
        <TextField control={control} name="position" label="Position (optional)" />
        <ChipGroup
          options={[...positionNames].map((name) => ({ value: name, label: name }))}
          value={position ?? undefined}
          onChange={(name) => setValue('position', name, { shouldDirty: true })}
        />
      </View>
    </>
  );
}
