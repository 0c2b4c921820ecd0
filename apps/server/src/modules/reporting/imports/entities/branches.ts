import { createBranch, updateBranch } from '#modules/core/organisation';
import type { RequestContext } from '#platform/context.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { ApiError, branchInputSchema } from '@company-manager/contract';
import { ID_COLUMN, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { RecordIndex } from '../planning/record-index.ts';
import { listBranchesInScope } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { isUnchanged } from '../planning/row-rules.ts';
import { matchTexts, normalizeKey } from '../planning/text-keys.ts';

const columns = {
  name: { ...TEXT, label: 'Name', isRequired: true, synonyms: ['Branch name', 'Branch'] },
  parentName: {
    ...TEXT,
    label: 'Parent branch',
    field: 'parentId',
    synonyms: ['Parent', 'Parent name', 'Part of'],
    hint: 'An existing branch, or another row of this sheet',
  },
  id: ID_COLUMN,
};

/** Runs when the row is written, because an earlier batch may have created the parent. */
async function findParentId(
  { transaction }: RequestContext,
  parentName: string | undefined,
): Promise<string | undefined> {
  const branches = await transaction
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('deletedAt', 'is', null)
    .where(matchTexts('name', [parentName]))
    .execute();
  return new RecordIndex('branch', branches, (branch) => [branch.name]).getId('parentName', parentName);
}

function calculateDepth(parentByNode: Map<string, string | null>, startNode: string): number {
  const visitedNodes = new Set<string>();
  for (let node: string | null | undefined = startNode; node; node = parentByNode.get(node)) {
    if (visitedNodes.has(node)) {
      throw new ApiError('branch_cycle');
    }
    visitedNodes.add(node);
  }
  return visitedNodes.size;
}

/** Rows are written by their depth in the resulting tree, so a parent may come after its children in the sheet. */
export const branchImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context, rows) {
    const storedBranches = await listBranchesInScope(context);
    const branches = new RecordIndex('branch', storedBranches, (branch) => [branch.name]);
    const matcher = new RowMatcher('name', storedBranches, (branch) => branch.name);
    const nameById = new Map(storedBranches.map((branch) => [branch.id, branch.name]));
    const rowByName = new Map(rows.map((row) => [normalizeKey(row.name ?? ''), row]));

    // A node is the id of a stored branch, or the name of a new one.
    const getNode = (name: string) =>
      branches.findRecords(name)[0]?.id ?? rowByName.get(normalizeKey(name))?.id ?? normalizeKey(name);
    const parentByNode = new Map(storedBranches.map((branch) => [branch.id, branch.parentId]));
    for (const { id, name = '', parentName } of rows) {
      const node = id ?? getNode(name);
      if (parentName && !isUnchanged(nameById.get(parentByNode.get(node) ?? ''), parentName)) {
        parentByNode.set(node, getNode(parentName));
      }
    }

    return {
      planRow({ id, name, parentName }, rowNumber) {
        const stored = matcher.matchRow(rowNumber, id, name);
        const isRenamed = id !== undefined && !isUnchanged(stored?.name, name);
        const input = parseRequestValue(branchInputSchema, { name: stored && !isRenamed ? stored.name : name });
        const node = stored?.id ?? getNode(input.name);
        const newParentName = parentByNode.get(node) === stored?.parentId ? undefined : parentName;
        if (stored && !isRenamed && !newParentName) {
          return null;
        }
        const storedParentId = rowByName.has(normalizeKey(newParentName ?? ''))
          ? undefined
          : branches.getId('parentName', newParentName);
        return {
          outcome: stored ? 'updated' : 'created',
          batchKey: String(calculateDepth(parentByNode, node)).padStart(5, '0'),
          async write(writeContext) {
            const fields = { ...input, parentId: storedParentId ?? (await findParentId(writeContext, newParentName)) };
            return stored ? updateBranch(writeContext, stored.id, fields) : createBranch(writeContext, fields);
          },
        };
      },
    };
  },
};
