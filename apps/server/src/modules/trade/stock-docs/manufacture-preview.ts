import { attachBoms } from '#modules/trade/catalogue';
import { getWarehouse } from '#modules/trade/inventory';
import type { RequestContext } from '#platform/context.ts';
import { matchIds } from '#platform/database/conditions.ts';
import type { ManufacturePreview, ManufacturePreviewInput } from '@company-manager/contract';
import { sumQty } from '@company-manager/domain';

/** Sums the demand for each component over all lines, and reads its stock in the source warehouse. */
export async function previewManufacture(
  context: RequestContext,
  input: ManufacturePreviewInput,
): Promise<ManufacturePreview> {
  const warehouse = await getWarehouse(context, input.fromWarehouseId);
  const demands = (await attachBoms(context, input.lines)).flatMap((line) => line.components);
  const componentIds = demands.map((demand) => demand.componentId);
  const levels = await context.transaction
    .selectFrom('stockLevels')
    .select(['productId', 'qty'])
    .where('warehouseId', '=', warehouse.id)
    .where(matchIds('productId', componentIds))
    .execute();
  const availableQtyById = new Map(levels.map((level) => [level.productId, level.qty]));

  const componentById = new Map<string, ManufacturePreview['components'][number]>();
  for (const { componentId: productId, name, unit, qty } of demands) {
    const requiredQty = sumQty([componentById.get(productId)?.requiredQty ?? 0, qty]);
    const availableQty = availableQtyById.get(productId) ?? 0;
    componentById.set(productId, { productId, name, unit, requiredQty, availableQty });
  }
  return { components: [...componentById.values()] };
}
