// The columns by which one entity refers to another, and the indexes that resolve them within the actor's scope.
import { matchMemberScope } from '#modules/core/organisation';
import { matchBranches } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hasPermission } from '@company-manager/domain';
import { TEXT } from '../columns/column-types.ts';
import { RecordIndex } from './record-index.ts';
import { matchTexts } from './text-keys.ts';

export const BRANCH_COLUMN = {
  ...TEXT,
  label: 'Branch',
  field: 'branchId',
  synonyms: ['Branch name'],
  hint: 'The name of an existing branch',
};

export const SKU_HEADERS = [
  'Product SKU',
  'SKU number',
  'Product code',
  'Item code',
  'Stock code',
  'Item number',
  'Item no',
  'Article number',
  'Part number',
  'Internal reference',
  'Product number',
  'Stock number',
  'Artikelnummer',
];
/** These do not say which of a product's codes the column holds. */
export const GENERIC_CODE_HEADERS = ['Code', 'Reference', 'Reference number', 'Ref', 'Ref number', 'Código'];

export const SKU_COLUMN = {
  ...TEXT,
  label: 'SKU',
  isRequired: true,
  synonyms: [...SKU_HEADERS, ...GENERIC_CODE_HEADERS],
};

export const EMAIL_COLUMN = { ...TEXT, label: 'Email', synonyms: ['Email address', 'Mail', 'Correo', 'Courriel'] };

export function listRowIds(rows: { id: string | undefined }[]): string[] {
  return rows.flatMap((row) => row.id ?? []);
}

export function listBranchesInScope({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('branches')
    .select(['id', 'name', 'parentId'])
    .where('deletedAt', 'is', null)
    .where(matchBranches('id', actor.scopeBranchIds))
    .execute();
}

export async function loadBranchIndex(context: RequestContext) {
  return new RecordIndex('branch', await listBranchesInScope(context), (branch) => [branch.name]);
}

function listMembersInScope({ transaction, actor }: RequestContext) {
  return transaction
    .selectFrom('members')
    .select(['id', 'name', 'email', 'role', 'status'])
    .where(matchMemberScope(actor))
    .execute();
}

export async function loadMemberIndex(context: RequestContext) {
  return new RecordIndex('person', await listMembersInScope(context), ({ name, email }) => [name, email]);
}

export async function loadSellerIndex(context: RequestContext) {
  const members = await listMembersInScope(context);
  const sellers = members.filter((member) => member.status !== 'left' && hasPermission(member, 'sales.record'));
  return new RecordIndex('person who can sell', sellers, ({ name, email }) => [name, email]);
}

export async function loadProductIndex({ transaction }: RequestContext, skus: (string | undefined)[]) {
  const products = await transaction
    .selectFrom('products')
    .select(['id', 'sku'])
    .where(matchTexts('sku', skus))
    .execute();
  return {
    productIds: products.map((product) => product.id),
    products: new RecordIndex('product SKU', products, (product) => [product.sku]),
  };
}
