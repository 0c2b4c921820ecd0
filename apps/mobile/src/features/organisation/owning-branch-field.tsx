import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useRouteQuery } from '../../api/hooks';
import { useMembership, usePermission } from '../../api/session-hooks';
import { PickerField } from '../../components/form/picker-field';
import { branchSource } from './picker-sources';

/**
 * The form's `branchId`, which an Owner may set to null for the company as a whole. A new record starts with the
 * viewer's first branch, else the company's only one.
 */
export function OwningBranchField() {
  const { control, getValues, resetField } = useFormContext<{ branchId?: string | null }>();
  const isOwner = usePermission('company.manage');
  const { data: branches } = useRouteQuery('listBranches', { query: { limit: 2 } });
  const onlyBranchId = branches?.items.length === 1 ? branches.items[0]?.id : undefined;
  const defaultBranchId = useMembership().branchIds[0] ?? onlyBranchId;

  useEffect(() => {
    if (defaultBranchId && getValues('branchId') === undefined) {
      resetField('branchId', { defaultValue: defaultBranchId });
    }
  }, [defaultBranchId, getValues, resetField]);

  return (
    <PickerField
      control={control}
      name="branchId"
      label="Branch"
      hint="A branch's managers get access to what belongs to it."
      source={branchSource}
      emptyLabel={isOwner ? 'Company' : undefined}
    />
  );
}
