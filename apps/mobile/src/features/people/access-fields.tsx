import type { MemberInput } from '@company-manager/contract';
import { canManageMember, hasCompanyWideScope, ROLES, type Role } from '@company-manager/domain';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useMembership } from '../../api/session-hooks';
import { Chip } from '../../components/chip';
import { FieldFrame } from '../../components/form/field-frame';
import { ChoiceField } from '../../components/form/fields';
import { QueryView } from '../../components/query-view';
import { ROLE_LABELS } from '../../formatting/text';
import { layout } from '../../theme';
import { useBranchTree } from '../organisation/queries';

type AccessValues = Pick<MemberInput, 'branchIds'> & { role?: Role };

const ROLE_HINTS: Record<Role, string> = {
  owner: 'Can do everything, including changing roles and company settings.',
  manager: 'Runs the staff, stock, sales and contacts of their branches.',
  accountant: 'Keeps the books, payments and pay of every branch. Cannot sell or move stock.',
  employee: 'Clocks in, sells at an assigned point of sale and sees their own records.',
  agent: 'Works in the field, with the same access as an employee.',
};

function BranchesField({ hint }: { hint: string }) {
  const { field, fieldState } = useController<AccessValues, 'branchIds'>({ name: 'branchIds' });
  const branchIds = field.value ?? [];

  function toggleBranch(branchId: string) {
    field.onChange(branchIds.includes(branchId) ? branchIds.filter((id) => id !== branchId) : [...branchIds, branchId]);
  }

  return (
    <QueryView query={useBranchTree()}>
      {(branches) => (
        <FieldFrame
          label="Branches"
          hint={branches.length > 0 ? hint : 'There is no branch to choose yet.'}
          error={fieldState.error?.message}
        >
          <View style={layout.chipRow}>
            {branches.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                icon={branchIds.includes(id) ? 'checkbox-marked' : 'checkbox-blank-outline'}
                isSelected={branchIds.includes(id)}
                onPress={() => toggleBranch(id)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </QueryView>
  );
}

/** The `role` and `branchIds` fields of the enclosing form. It offers only what the viewer may grant. */
export function AccessFields({ isRoleEditable = true }: { isRoleEditable?: boolean }) {
  const viewer = useMembership();
  const { control } = useFormContext<AccessValues>();
  const role = useWatch({ control, name: 'role' });
  const roleOptions = ROLES.filter((value) => canManageMember(viewer, { role: value })).map((value) => ({
    value,
    label: ROLE_LABELS[value],
  }));
  const branchesHint =
    role && hasCompanyWideScope({ role })
      ? 'This role sees every branch. Choose one only to set where they are based.'
      : 'A branch includes its sub-branches. With none chosen, they have access to no branch.';
  return (
    <>
      {isRoleEditable && (
        <ChoiceField control={control} name="role" label="Role" options={roleOptions} hint={role && ROLE_HINTS[role]} />
      )}
      <BranchesField hint={branchesHint} />
    </>
  );
}
