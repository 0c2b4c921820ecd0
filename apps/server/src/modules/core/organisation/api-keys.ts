import { createNotFoundError, requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { matchSearch } from '#platform/database/conditions.ts';
import { fetchPage, sortByName } from '#platform/database/pagination.ts';
import { createOnce } from '#platform/stored-responses.ts';
import type { ApiKey, ApiKeyInput, CreatedApiKey, ListQuery, Page } from '@company-manager/contract';
import { createHash, randomBytes } from 'node:crypto';
import { requireBranches } from './branches.ts';
import { requirePersonActor } from './member-rules.ts';
import { lockOrganisation } from './organisation-lock.ts';
import { selectMemberBranches } from './read-members.ts';
import { writeMember } from './update-member.ts';

export const API_KEY_PREFIX = 'cmk_';

/** A secret has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashApiKeySecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

async function requireKeyManagement(context: RequestContext): Promise<void> {
  requirePermission(context.actor, 'company.manage');
  await requirePersonActor(context);
}

function selectApiKeys({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('members')
    .select(['id', 'name', 'role', 'secretSuffix', 'createdAt', selectMemberBranches(actor).as('branches')])
    .where('kind', '=', 'api_key')
    .where('status', '=', 'active');
}

function getApiKey(context: RequestContext, keyId: string): Promise<ApiKey> {
  return selectApiKeys(context).where('id', '=', keyId).executeTakeFirstOrThrow(createNotFoundError);
}

export async function listApiKeys(context: RequestContext, query: ListQuery): Promise<Page<ApiKey>> {
  await requireKeyManagement(context);
  return fetchPage(selectApiKeys(context).where(matchSearch('searchText', query.search)), query, sortByName('members'));
}

/** A secret is never stored, so a repeated request returns the same key with a new secret. */
export async function createApiKey(
  context: RequestContext,
  { id: clientId, ...input }: ApiKeyInput,
): Promise<CreatedApiKey> {
  await requireKeyManagement(context);
  const secret = API_KEY_PREFIX + randomBytes(32).toString('hex');
  const secretColumns = { secretHash: hashApiKeySecret(secret), secretSuffix: secret.slice(-4) };

  const { id } = await createOnce(context, clientId, input, async () => {
    await lockOrganisation(context);
    await requireBranches(context, input.branchIds);
    return context.transaction
      .insertInto('members')
      .values({ ...input, ...secretColumns, kind: 'api_key', status: 'active' })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  // Replaces the secret of a key that an earlier copy of the request inserted.
  await writeMember(context, id, secretColumns);
  return { ...(await getApiKey(context, id)), secret };
}

export async function revokeApiKey(context: RequestContext, keyId: string): Promise<void> {
  await requireKeyManagement(context);
  const apiKey = await getApiKey(context, keyId);
  await writeMember(context, apiKey.id, { status: 'left' });
}
