function indexByKey(items, mapItem) {
  return Object.fromEntries(items.map((item) => [item.key, mapItem(item)]));
}

/** Returns the values by label, without the labels that have no data. */
function listChartPoints({ labels, series }) {
  const points = labels.map((label, index) => [label, series.map(({ values }) => values[index])]);
  return Object.fromEntries(points.filter(([, values]) => values.some(Boolean)));
}

/** Reads a dashboard, and reduces its metrics, charts and tables to their values by key. */
export async function getDashboardValues(client, key, query = {}) {
  const { metrics, charts, tables } = await client.callRoute('getDashboard', { params: { key }, query });
  return {
    metrics: indexByKey(metrics, (metric) => metric.value),
    previousMetrics: indexByKey(metrics, (metric) => metric.previousValue),
    charts: indexByKey(charts, listChartPoints),
    tables: indexByKey(tables, (table) => table.rows.map((row) => row.values)),
  };
}

export function updateRollups(server) {
  return server.runScheduledJob('update_dashboard_rollups');
}
