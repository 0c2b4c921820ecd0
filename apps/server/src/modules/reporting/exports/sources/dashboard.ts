import { getDashboard } from '#modules/reporting/dashboards';
import type { RequestContext } from '#platform/context.ts';
import { parseRequestValue } from '#platform/http/parse-request-value.ts';
import { ApiError, dashboardKeySchema, type DashboardField, type ExportFilters } from '@company-manager/contract';
import * as v from 'valibot';
import { defineColumn, type ExportColumn, type ExportSheet } from '../sheet.ts';
import { buildAboutSheet } from './about-sheet.ts';

function convertToColumn({ label, valueType }: DashboardField): ExportColumn {
  switch (valueType) {
    case 'hours':
      return defineColumn(`${label} (h)`, 'number');
    case 'kilometres':
      return defineColumn(`${label} (km)`, 'number');
    default:
      return defineColumn(label, valueType);
  }
}

/** A sheet per report table, with all of its rows, then the dashboard's figures. */
export async function buildDashboardSheets(context: RequestContext, filters: ExportFilters): Promise<ExportSheet[]> {
  const { from, to, branch } = filters;
  const { dashboardKey } = parseRequestValue(v.object({ dashboardKey: dashboardKeySchema }), filters);
  const { tables, metrics, period, emptyReason } = await getDashboard(
    context,
    dashboardKey,
    { from, to, branch },
    { includesAllRows: true },
  );
  if (emptyReason) {
    throw new ApiError(emptyReason);
  }

  const tableSheets = tables.map(({ title, columns, rows }) => ({
    name: title,
    columns: columns.map(convertToColumn),
    rows: rows.map(({ values }) => columns.map(({ key }) => values[key])),
  }));
  const metricSheet = {
    name: 'Figures',
    columns: [defineColumn('Figure'), defineColumn('This period', 'money'), defineColumn('Previous period', 'money')],
    rows: metrics.map((metric) => {
      const { label, format } = convertToColumn(metric);
      return [label, { value: metric.value, format }, { value: metric.previousValue, format }];
    }),
  };
  return [...tableSheets, metricSheet, await buildAboutSheet(context, { ...period, branch })];
}
