import { resolveRecordBranchId } from '#modules/core/organisation';
import { createContact, matchContactScope, updateContact } from '#modules/trade/contacts';
import { createBalanceAdjustment } from '#modules/trade/payments';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import { selectName } from '#platform/database/names.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { contactInputSchema, routes, type ContactType } from '@company-manager/contract';
import { sql, type SqlBool } from 'kysely';
import type { RowValues } from '../columns/column.ts';
import { ROW_BY_ROW_WRITER, type Importer, type RowChange, type UseCaseCall } from '../planning/importer.ts';
import { listRowIds, loadBranchIndex } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { isUnchanged, pickChanges } from '../planning/row-rules.ts';
import { matchTexts } from '../planning/text-keys.ts';
import { buildContactColumns } from './contact-columns.ts';
import { createDuplicateDetector, normalizePhone } from './duplicate-contacts.ts';
import { getOpeningBalanceByContactId, planOpeningBalance, type OpeningBalance } from './opening-balances.ts';

type Columns = ReturnType<typeof buildContactColumns>;
type Values = RowValues<Columns>;
type StoredContact = Awaited<ReturnType<typeof listCandidates>>[number];

/** Lists the contacts that a row could match or duplicate. */
async function listCandidates(context: RequestContext, type: ContactType, rows: Values[]) {
  const taxIds = rows.map((row) => row.taxId);
  const rowsWithoutId = rows.filter((row) => !row.id);
  const names = rowsWithoutId.map((row) => row.name);
  const emails = rowsWithoutId.map((row) => row.email);
  const phones = rowsWithoutId.map(normalizePhone).filter(Boolean);
  const contacts = await context.transaction
    .selectFrom('contacts')
    .selectAll()
    .select(selectName('branches', 'contacts.branchId').as('branchName'))
    .select(sql<boolean>`${matchContactScope(context.actor)}`.as('isInScope'))
    .where('type', '=', type)
    .where((builder) =>
      builder.or([
        matchIds('id', listRowIds(rows)),
        matchTexts('taxId', taxIds),
        matchTexts('name', names),
        matchTexts('email', emails),
        sql<SqlBool>`regexp_replace(phone, '[^0-9]', '', 'g') in (select unnest(${phones}::text[]))`,
      ]),
    )
    .orderBy('createdAt')
    .execute();
  const openingBalanceById = await getOpeningBalanceByContactId(context, contacts);
  return contacts.map((contact) => ({ ...contact, openingBalanceMinor: openingBalanceById.get(contact.id) ?? 0 }));
}

function pickContactFields({ name, taxId, phone, email, creditLimitMinor, archived }: Values) {
  return { name, taxId, phone, email: email?.toLowerCase(), creditLimitMinor, archived };
}

type ContactFields = ReturnType<typeof pickContactFields> & { branchId: string | undefined };

function planCreation(
  type: ContactType,
  fields: ContactFields,
  balance: OpeningBalance | null,
): RowChange<UseCaseCall> {
  const input = parseRequestValue(contactInputSchema, { ...fields, type });
  return {
    outcome: 'created',
    async write(context) {
      const { id: contactId } = await createContact(context, input);
      if (balance) {
        await createBalanceAdjustment(context, { ...balance, contactId });
      }
      if (fields.archived) {
        await updateContact(context, contactId, { archived: true });
      }
    },
  };
}

function planUpdate(
  stored: StoredContact,
  fields: ContactFields,
  balance: OpeningBalance | null,
): RowChange<UseCaseCall> | null {
  const changes = pickChanges(stored, fields);
  if (!changes && !balance) {
    return null;
  }
  const input = parseRequestValue(routes.updateContact.body, changes ?? {});
  return {
    outcome: 'updated',
    async write(context) {
      await updateContact(context, stored.id, input);
      if (balance) {
        await createBalanceAdjustment(context, { ...balance, contactId: stored.id });
      }
    },
  };
}

export function createContactImporter(type: ContactType): Importer<Columns> {
  return {
    columns: buildContactColumns(type),
    ...ROW_BY_ROW_WRITER,

    async createPlanner(context, rows) {
      const contacts = await listCandidates(context, type, rows);
      const matcher = new RowMatcher('taxId', contacts, (contact) => contact.taxId);
      const contactsInScope = contacts.filter((contact) => contact.isInScope);
      const duplicateDetector = createDuplicateDetector(contactsInScope, rows);
      const branches = await loadBranchIndex(context);
      const defaultBranchId = await resolveRecordBranchId(context, null);

      return {
        planRow(values, rowNumber) {
          const { id, taxId, branchName, openingBranchName, openingBalanceMinor } = values;
          const stored = matcher.matchRow(rowNumber, id, taxId);
          if (duplicateDetector.isAlreadyImported(values)) {
            return null;
          }

          const branchId = isUnchanged(stored?.branchName, branchName)
            ? undefined
            : branches.getId('branchName', branchName);
          const balanceBranchId =
            branches.getId('openingBranchName', openingBranchName) ?? branchId ?? stored?.branchId;
          // A shared contact may already have this balance in a branch that the actor cannot see.
          const mayHaveHiddenBalance = stored?.branchId === null && context.actor.scopeBranchIds !== null;
          const balance = planOpeningBalance(
            context,
            {
              amountMinor: openingBalanceMinor,
              date: values.openingDate,
              branchId: balanceBranchId ?? (mayHaveHiddenBalance ? null : defaultBranchId),
            },
            stored?.openingBalanceMinor,
          );
          const fields = { ...pickContactFields(values), branchId };
          if (!stored) {
            duplicateDetector.rejectPossibleDuplicate(values);
            return planCreation(type, fields, balance);
          }
          if (branchId && stored.branchId === null) {
            requirePermission(context.actor, 'company.manage');
          }
          return planUpdate(stored, { ...fields, taxId: id ? taxId : undefined }, balance);
        },
      };
    },
  };
}
