import { precheckOpenDate } from '#modules/core/organisation';
import { createCompEntry, selectCompEntries } from '#modules/workforce/compensation';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import {
  compEntryInputSchema,
  createFieldError,
  paymentMethodSchema,
  paymentStatusSchema,
  type CompEntryInput,
} from '@company-manager/contract';
import { canManageCompensation, COMP_ENTRY_KINDS, isPaymentKind } from '@company-manager/domain';
import { sql, type SqlBool } from 'kysely';
import { createEnumType, DATE, ID_COLUMN, MONEY, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { BRANCH_COLUMN, listRowIds, loadBranchIndex, loadMemberIndex } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { createRepetitionCheck, rejectChanges, requireValue } from '../planning/row-rules.ts';
import { normalizeKey } from '../planning/text-keys.ts';

const columns = {
  memberName: {
    ...TEXT,
    label: 'Person',
    isRequired: true,
    synonyms: ['Email', 'Employee email', 'Employee name', 'Employee', 'Full name', 'Name', 'Member', 'Staff', 'Agent'],
    hint: 'A name or email address',
  },
  kind: {
    ...createEnumType(COMP_ENTRY_KINDS, { wage: 'salary', wages: 'salary' }),
    label: 'Kind',
    isRequired: true,
    synonyms: ['Type', 'Entry type'],
  },
  amountMinor: { ...MONEY, label: 'Amount', isRequired: true, hint: 'Always positive' },
  date: { ...DATE, label: 'Date', isRequired: true, synonyms: ['Pay date', 'Payment date'] },
  method: {
    ...createEnumType(paymentMethodSchema.options, { 'bank transfer': 'bank' }),
    label: 'Payment method',
    synonyms: ['Method', 'Paid by'],
  },
  branchName: BRANCH_COLUMN,
  note: {
    ...TEXT,
    label: 'Note',
    synonyms: ['Notes', 'Memo', 'Description', 'Comment'],
    hint: 'Two otherwise equal entries need different notes',
  },
  status: {
    ...createEnumType(paymentStatusSchema.options),
    label: 'Entry status',
    hint: 'A row marked Voided is not added',
  },
  id: ID_COLUMN,
};

const IMMUTABLE_MESSAGE = 'A saved entry cannot be changed. Void it in the app, and add a new one';

export function selectNamedCompEntries(context: RequestContext) {
  return selectCompEntries(context)
    .selectAll('compEntries')
    .select(['members.name as memberName', selectName('branches', 'compEntries.branchId').as('branchName')]);
}

function getEntryKey(entry: Pick<CompEntryInput, 'memberId' | 'kind' | 'date' | 'amountMinor' | 'note'>): string {
  return normalizeKey([entry.memberId, entry.kind, entry.date, entry.amountMinor, entry.note].join(' '));
}

/** A row that equals a posted entry adds nothing, so importing a payroll twice does not pay it twice. */
export const compEntryImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context, rows) {
    const members = await loadMemberIndex(context);
    const branches = await loadBranchIndex(context);
    const dates = [...new Set(rows.flatMap((row) => row.date ?? []))];
    const entries = await selectNamedCompEntries(context)
      .where(sql<SqlBool>`(${matchIds('compEntries.id', listRowIds(rows))} or date::text = any(${dates}))`)
      .execute();
    const matcher = new RowMatcher('memberName', entries, () => null);
    const postedEntryByKey = new Map(
      entries.filter(({ status }) => status === 'posted').map((entry) => [getEntryKey(entry), entry]),
    );
    const rejectRepetition = createRepetitionCheck('memberName');

    return {
      planRow(values, rowNumber) {
        const identifiedEntry = matcher.findById(values.id);
        if (identifiedEntry) {
          rejectChanges(identifiedEntry, values, IMMUTABLE_MESSAGE);
          return null;
        }
        if (values.status === 'voided') {
          return null;
        }

        const member = members.getRecord('memberName', requireValue(values, 'memberName'));
        const branchId = branches.getId('branchName', values.branchName);
        const input = parseRequestValue(compEntryInputSchema, { ...values, memberId: member.id, branchId });
        rejectRepetition(getEntryKey(input), rowNumber);
        const stored = postedEntryByKey.get(getEntryKey(input));
        if (stored) {
          rejectChanges(
            stored,
            { branchId, method: isPaymentKind(input.kind) ? values.method : undefined },
            IMMUTABLE_MESSAGE,
          );
          return null;
        }
        if (!canManageCompensation(context.actor, member)) {
          throw createFieldError('memberName', 'You cannot record compensation for this person');
        }
        precheckOpenDate(context, input.date);
        return { outcome: 'created', write: (writeContext) => createCompEntry(writeContext, input) };
      },
    };
  },
};
