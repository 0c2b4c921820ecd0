import { exportFiltersSchema, exportTypeSchema, importEntitySchema } from '@company-manager/contract';
import { MINUTE_MS } from '@company-manager/domain';
import * as v from 'valibot';

const contentSchema = v.variant('kind', [
  v.object({ kind: v.literal('export'), exportType: exportTypeSchema, filters: exportFiltersSchema }),
  v.object({ kind: v.literal('template'), entity: importEntitySchema }),
  v.object({ kind: v.literal('skipped_rows'), importId: v.string() }),
]);
export type WorkbookContent = v.InferOutput<typeof contentSchema>;

export const WORKBOOK_TOKEN = {
  name: 'workbook-download',
  lifetimeMs: 15 * MINUTE_MS,
  payloadSchema: v.object({
    companyId: v.string(),
    memberId: v.string(),
    fileName: v.string(),
    content: contentSchema,
  }),
};

export const WORKBOOK_PATH = '/workbooks';
