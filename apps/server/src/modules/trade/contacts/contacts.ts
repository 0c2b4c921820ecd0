import { getBranch } from '#modules/core/organisation';
import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch, matchValues } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import {
  ApiError,
  type Contact,
  type ContactInput,
  type ContactQuery,
  type ContactType,
  type ContactUpdate,
  type Page,
  type WithClientId,
} from '@company-manager/contract';
import { sql } from 'kysely';
import { buildBalanceExpression } from './balances.ts';
import { matchContactScope, matchTradeBranches } from './scope.ts';

export type ContactRecord = Omit<Contact, 'balanceMinor'>;

function selectContacts({ transaction, actor }: RequestContext) {
  return transaction.selectFrom('contacts').selectAll().where(matchContactScope(actor));
}

function selectContactsWithBalance(context: RequestContext) {
  const branchCondition = matchTradeBranches('contactTransactions.branchId', context.actor);
  return selectContacts(context).select(buildBalanceExpression(branchCondition).as('balanceMinor'));
}

export function listContacts(context: RequestContext, query: ContactQuery): Promise<Page<Contact>> {
  const contacts = selectContactsWithBalance(context)
    .where(matchValues({ type: query.type, archived: query.archived }))
    .where(matchSearch('searchText', query.search));
  return fetchPage(contacts, query, sortByName('contacts'));
}

export function getContact(context: RequestContext, contactId: string): Promise<Contact> {
  return selectContactsWithBalance(context).where('id', '=', contactId).executeTakeFirstOrThrow(createNotFoundError);
}

/** Checks access to a contact without computing its balance. */
export function getContactInScope(
  context: RequestContext,
  contactId: string,
  type?: ContactType,
): Promise<ContactRecord> {
  return selectContacts(context)
    .where(matchValues({ id: contactId, type }))
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Locks the contact, so that its balance cannot change between a check and the commit. */
export function getContactForUpdate(
  context: RequestContext,
  contactId: string,
  type?: ContactType,
): Promise<ContactRecord> {
  return selectContacts(context)
    .where(matchValues({ id: contactId, type }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Only an Owner's contact is shared by default. Another member's contact gets their first branch. */
async function resolveContactBranchId(
  { transaction, actor }: RequestContext,
  branchId: string | undefined,
): Promise<string | null> {
  if (!branchId && actor.scopeBranchIds === null) {
    return null;
  }
  const branch = await transaction
    .selectFrom('branches')
    .select('id')
    .where('deletedAt', 'is', null)
    .where(matchTradeBranches('branches.id', actor))
    .where(matchValues({ id: branchId }))
    .orderBy(sql`array_position(${actor.branchIds}::uuid[], id)`)
    .limit(1)
    .executeTakeFirstOrThrow(() => new ApiError(branchId ? 'not_found' : 'forbidden'));
  return branch.id;
}

export async function createContact(context: RequestContext, input: WithClientId<ContactInput>): Promise<Contact> {
  const isPlainCustomer = input.type === 'customer' && typeof input.creditLimitMinor !== 'number';
  requirePermission(context.actor, isPlainCustomer ? 'customers.add' : 'contacts.manage');
  const branchId = await resolveContactBranchId(context, input.branchId ?? undefined);

  const contact = await context.transaction
    .insertInto('contacts')
    .values({ ...input, branchId })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...contact, balanceMinor: 0 };
}

export async function updateContact(
  context: RequestContext,
  contactId: string,
  input: ContactUpdate,
): Promise<Contact> {
  requirePermission(context.actor, 'contacts.manage');
  const contact = await getContactForUpdate(context, contactId);

  const { branchId = contact.branchId } = input;
  // Sharing a contact, or ending that, changes what other branches see.
  if ((branchId === null) !== (contact.branchId === null)) {
    requirePermission(context.actor, 'company.manage');
  }
  if (branchId !== null && branchId !== contact.branchId) {
    await getBranch(context, branchId);
  }
  await context.transaction
    .updateTable('contacts')
    .set({ ...input, branchId })
    .where('id', '=', contactId)
    .execute();
  return getContact(context, contactId);
}
