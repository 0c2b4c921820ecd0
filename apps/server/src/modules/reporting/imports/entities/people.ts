import { inviteMember, matchMemberScope, selectMemberBranches, updateMember } from '#modules/core/organisation';
import { matchBranches, requirePermission } from '#platform/access.ts';
import type { Actor, RequestContext } from '#platform/context.ts';
import { selectName } from '#platform/database/names.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { createFieldError, memberInputSchema, memberUpdateSchema } from '@company-manager/contract';
import { canManageMember, ROLES, type Role } from '@company-manager/domain';
import { sql } from 'kysely';
import { buildNameOrCodeSynonyms } from '../columns/ambiguous-synonyms.ts';
import { createEnumType, ID_COLUMN, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { RecordIndex } from '../planning/record-index.ts';
import { EMAIL_COLUMN, loadBranchIndex } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { isUnchanged, pickChanges, rejectChanges } from '../planning/row-rules.ts';

const columns = {
  name: {
    ...TEXT,
    label: 'Name',
    isRequired: true,
    synonyms: [
      'Full name',
      'Employee name',
      'Staff name',
      buildNameOrCodeSynonyms(['Employee', 'Person']),
      'Nombre',
      'Nom',
      'Nome',
    ],
  },
  email: {
    ...EMAIL_COLUMN,
    isRequired: true,
    hint: 'A new address gets an invitation. An existing one updates that person',
  },
  role: { ...createEnumType(ROLES), label: 'Role', synonyms: ['Access', 'Access level'] },
  branchNames: {
    ...TEXT,
    label: 'Branches',
    field: 'branchIds',
    synonyms: ['Branch', 'Branch name'],
    hint: 'Names of existing branches, separated by semicolons',
  },
  departmentName: {
    ...TEXT,
    label: 'Department',
    field: 'departmentId',
    synonyms: ['Dept'],
    hint: 'An existing department of the person’s branch',
  },
  position: { ...TEXT, label: 'Position', synonyms: ['Job title', 'Designation', 'Job'] },
  status: {
    ...createEnumType(['invited', 'active', 'left'], { inactive: 'left', terminated: 'left', resigned: 'left' }),
    label: 'Status',
    hint: 'A person marked Left is not invited. An import never changes a status',
  },
  id: ID_COLUMN,
};

function listPeople({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('members')
    .select(['id', 'name', 'email', 'role', 'status', 'departmentId', 'position'])
    .select([
      selectMemberBranches(actor).as('branches'),
      selectName('departments', 'members.departmentId').as('departmentName'),
    ])
    .select(sql<boolean>`${matchMemberScope(actor)}`.as('isInScope'))
    .execute();
}

async function loadDepartmentIndex({ transaction, actor }: RequestContext) {
  const departments = await transaction
    .selectFrom('departments')
    .select(['id', 'name', 'branchId'])
    .where('deletedAt', 'is', null)
    .where(matchBranches('branchId', actor.scopeBranchIds))
    .execute();
  return new RecordIndex('department', departments, (department) => [department.name]);
}

function requireManagedRole(actor: Actor, role: Role): void {
  if (!canManageMember(actor, { role })) {
    throw createFieldError('role', 'You can add or change only employees and agents');
  }
}

export const personImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context) {
    const { actor } = context;
    const matcher = new RowMatcher('email', await listPeople(context), (member) => member.email);
    const branches = await loadBranchIndex(context);
    const departments = await loadDepartmentIndex(context);

    return {
      planRow({ id, name, email, role, branchNames, departmentName, position, status }, rowNumber) {
        const stored = matcher.matchRow(rowNumber, id, email);
        if (!stored && status === 'left') {
          throw createFieldError('status', 'A person who has left is not invited');
        }
        const storedBranchIds = stored?.branches.map((branch) => branch.id) ?? [];
        const branchIds = branches.listIds('branchNames', branchNames, stored?.branches);
        const isInOwnBranch = ({ branchId }: { branchId: string }) => (branchIds ?? storedBranchIds).includes(branchId);
        const departmentId =
          departmentName && !isUnchanged(stored?.departmentName, departmentName)
            ? departments.getRecord('departmentName', departmentName, isInOwnBranch).id
            : undefined;
        const fields = { name, role, branchIds, departmentId, position };

        if (!stored) {
          const input = parseRequestValue(memberInputSchema, { ...fields, email, role: role ?? 'employee' });
          requireManagedRole(actor, input.role);
          return { outcome: 'created', write: (writeContext) => inviteMember(writeContext, input) };
        }

        rejectChanges(stored, { email: email?.toLowerCase() });
        if (status && (status === 'left') !== (stored.status === 'left')) {
          throw createFieldError('status', 'Change a status on the person’s profile');
        }
        const changes = pickChanges({ ...stored, branchIds: storedBranchIds }, fields);
        if (!changes) {
          return null;
        }
        requireManagedRole(actor, stored.role);
        if (changes.role) {
          requirePermission(actor, 'company.manage');
        }
        const input = parseRequestValue(memberUpdateSchema, changes);
        return { outcome: 'updated', write: (writeContext) => updateMember(writeContext, stored.id, input) };
      },
    };
  },
};
