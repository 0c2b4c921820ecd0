import { resolveRecordBranchId } from '#modules/core/organisation';
import {
  createPosUnit,
  createWarehouse,
  selectPosUnitsWithSellers,
  selectWarehouses,
  updatePosUnit,
} from '#modules/trade/inventory';
import type { RequestContext } from '#platform/context.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { nameSchema, posUnitInputSchema, routes, type PosUnit } from '@company-manager/contract';
import * as v from 'valibot';
import { BOOLEAN, ID_COLUMN, TEXT } from '../columns/column-types.ts';
import { ROW_BY_ROW_WRITER, type Importer } from '../planning/importer.ts';
import { RecordIndex } from '../planning/record-index.ts';
import { BRANCH_COLUMN, loadBranchIndex, loadSellerIndex } from '../planning/references.ts';
import { RowMatcher } from '../planning/row-matcher.ts';
import { isUnchanged, pickChanges, rejectChanges, requireValue } from '../planning/row-rules.ts';

const columns = {
  name: {
    ...TEXT,
    label: 'Name',
    isRequired: true,
    synonyms: ['Point of sale', 'POS name', 'POS', 'Till', 'Register'],
  },
  branchName: BRANCH_COLUMN,
  warehouseName: {
    ...TEXT,
    label: 'Warehouse',
    field: 'warehouseId',
    hint: 'It is created if the branch has none of this name. If blank, the point of sale gets its own',
  },
  sellerNames: {
    ...TEXT,
    label: 'Sellers',
    field: 'memberIds',
    synonyms: ['Seller', 'Staff', 'Agents'],
    hint: 'Names or email addresses, separated by semicolons',
  },
  active: { ...BOOLEAN, label: 'Active' },
  id: ID_COLUMN,
};

const newPosSchema = v.object({
  ...posUnitInputSchema.entries,
  warehouseName: v.optional(nameSchema),
  active: v.optional(v.boolean(), true),
});

async function findOrCreateWarehouse(context: RequestContext, branchId: string, name: string): Promise<{ id: string }> {
  const branchWarehouses = await selectWarehouses(context).where('branchId', '=', branchId).execute();
  const warehouses = new RecordIndex('warehouse', branchWarehouses, (warehouse) => [warehouse.name]);
  return warehouses.findRecords(name).length > 0
    ? warehouses.getRecord('warehouseName', name)
    : createWarehouse(context, { branchId, name });
}

async function writeNewPos(
  context: RequestContext,
  { warehouseName, active, ...input }: v.InferOutput<typeof newPosSchema>,
): Promise<void> {
  const warehouse = warehouseName ? await findOrCreateWarehouse(context, input.branchId, warehouseName) : undefined;
  const { id } = await createPosUnit(context, { ...input, warehouseId: warehouse?.id });
  if (!active) {
    await updatePosUnit(context, id, { active });
  }
}

export const posUnitImporter: Importer<typeof columns> = {
  columns,
  ...ROW_BY_ROW_WRITER,

  async createPlanner(context) {
    const branches = await loadBranchIndex(context);
    const sellers = await loadSellerIndex(context);
    const defaultBranchId = await resolveRecordBranchId(context, null);
    const posUnits: PosUnit[] = await selectPosUnitsWithSellers(context).execute();
    const matcher = new RowMatcher('name', posUnits, (pos) => `${pos.branchId} ${pos.name}`);

    return {
      planRow({ id, name, branchName, warehouseName, sellerNames, active }, rowNumber) {
        const identifiedPos = matcher.findById(id);
        const branchId =
          identifiedPos && isUnchanged(identifiedPos.branchName, branchName)
            ? identifiedPos.branchId
            : requireValue({ branchId: branches.getId('branchName', branchName) ?? defaultBranchId }, 'branchId');
        const stored = matcher.matchRow(rowNumber, id, name && `${branchId} ${name}`);
        const memberIds = sellers.listIds('sellerNames', sellerNames, stored?.sellers);
        if (!stored) {
          const input = parseRequestValue(newPosSchema, { name, branchId, warehouseName, memberIds, active });
          return { outcome: 'created', write: (writeContext) => writeNewPos(writeContext, input) };
        }

        rejectChanges(
          { ...stored, warehouseName: stored.warehouseName.toLowerCase() },
          { branchId, warehouseName: warehouseName?.toLowerCase() },
        );
        const changes = pickChanges(
          { ...stored, memberIds: stored.sellers.map((seller) => seller.id) },
          { name: id ? name : undefined, active, memberIds },
        );
        const input = changes && parseRequestValue(routes.updatePosUnit.body, changes);
        return input && { outcome: 'updated', write: (writeContext) => updatePosUnit(writeContext, stored.id, input) };
      },
    };
  },
};
