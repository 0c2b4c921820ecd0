import { requirePermission } from '#platform/access.ts';
import type { RequestContext } from '#platform/context.ts';
import { EXPORT_TYPES, type ExportFilters, type ExportType } from '@company-manager/contract';
import type { ExportSheet, ExportSource } from '../sheet.ts';
import { activitySources } from './activity.ts';
import { buildDashboardSheets } from './dashboard.ts';
import { entitySources } from './entities.ts';
import { ledgerSources } from './ledger.ts';
import { reportSources } from './reports.ts';
import { statementSources } from './statements.ts';
import { stockSources } from './stock.ts';

const SOURCES: Record<ExportType, ExportSource> = {
  ...entitySources,
  ...stockSources,
  ...activitySources,
  ...ledgerSources,
  ...statementSources,
  ...reportSources,
  dashboard: buildDashboardSheets,
};

export async function buildExportSheets(
  context: RequestContext,
  exportType: ExportType,
  filters: ExportFilters,
): Promise<ExportSheet[]> {
  const { label, permission } = EXPORT_TYPES[exportType];
  requirePermission(context.actor, 'spreadsheets.use');
  requirePermission(context.actor, permission);
  return SOURCES[exportType](context, filters, label);
}
