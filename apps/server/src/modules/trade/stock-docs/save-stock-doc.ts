import { lockCompany, lockCompanyAndClientId, requireOpenDate } from '#modules/core/organisation';
import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { hashRequest } from '#platform/idempotency.ts';
import { generateRecordId } from '#platform/record-ids.ts';
import {
  ApiError,
  createFieldError,
  stockDocInputSchema,
  type StockDoc,
  type StockDocInput,
  type StockDocUpdate,
} from '@company-manager/contract';
import * as v from 'valibot';
import { buildDraftLines, resolveDraftParties } from './draft-content.ts';
import { buildDraft, insertDraft, replaceDraft } from './drafts.ts';
import { getStockDoc } from './read-stock-docs.ts';
import { getStockDocForUpdate, type StockDocRecord } from './records.ts';

export async function createStockDoc(requestContext: RequestContext, input: StockDocInput): Promise<StockDoc> {
  requirePermission(requestContext.actor, 'stock.manage');
  const { id = generateRecordId(), type, date = requestContext.today, note } = input;
  const requestHash = hashRequest(requestContext.actor, input);
  const { context, isRepeated } = await lockCompanyAndClientId(requestContext, 'stockDocs', id, requestHash);
  if (isRepeated) {
    return getStockDoc(context, id);
  }

  requireOpenDate(context, date);
  const parties = await resolveDraftParties(context, input);
  const header = { ...parties, id, requestHash, type, date, note, occurredAt: context.now.toISOString() };
  await insertDraft(context, buildDraft(context, header, await buildDraftLines(context, input)));
  return getStockDoc(context, id);
}

async function getEditableDraft(context: RequestContext, docId: string): Promise<StockDocRecord> {
  requirePermission(context.actor, 'stock.manage');
  const doc = await getStockDocForUpdate(context, docId);
  if (doc.status !== 'draft') {
    throw new ApiError('not_a_draft');
  }
  if (doc.type === 'sale') {
    throw new ApiError('sale_not_editable');
  }
  return doc;
}

function applyChanges(draft: StockDocRecord, changes: StockDocUpdate): StockDocInput {
  const result = v.safeParse(stockDocInputSchema, { ...draft, ...changes });
  if (!result.success) {
    const [issue] = result.issues;
    throw createFieldError(v.getDotPath(issue) ?? '', issue.message);
  }
  return result.output;
}

export async function updateStockDoc(
  requestContext: RequestContext,
  docId: string,
  changes: StockDocUpdate,
): Promise<StockDoc> {
  const context = await lockCompany(requestContext);
  const draft = await getEditableDraft(context, docId);
  const input = applyChanges(draft, changes);
  const { date = draft.date, note } = input;

  requireOpenDate(context, date);
  const parties = await resolveDraftParties(context, input);
  await replaceDraft(context, draft, { ...parties, date, note }, await buildDraftLines(context, input));
  return getStockDoc(context, docId);
}

export async function discardStockDoc(context: RequestContext, docId: string): Promise<void> {
  await getEditableDraft(context, docId);
  await context.transaction.deleteFrom('stockDocLines').where('docId', '=', docId).execute();
  await context.transaction.deleteFrom('stockDocs').where('id', '=', docId).execute();
}
