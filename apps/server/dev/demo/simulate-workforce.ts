import { MINUTE_MS, POINT_INTERVAL_MS } from '@company-manager/domain';
import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../api-client.ts';
import { createIntegerGenerator } from '../integer-generator.ts';
import type { DemoShop } from './create-organisation.ts';
import type { DemoDay } from './demo-day.ts';

const POINTS_PER_ROUTE = 100;

function calculatePosition({ data: { route } }: DemoShop, pointIndex: number): { lat: number; lng: number } {
  const angle = (2 * Math.PI * pointIndex) / POINTS_PER_ROUTE;
  return { lat: route.lat + route.radius * Math.sin(angle), lng: route.lng + 2 * route.radius * Math.cos(angle) };
}

/** Records the seller's shift and trail. Today's shift stays open, and a few earlier ones have no location. */
export async function simulateShift(shop: DemoShop, day: DemoDay): Promise<void> {
  const { client } = shop.seller;
  const generateInteger = createIntegerGenerator(`${shop.data.seller.email}:${day.index}`);
  const id = randomUUID();
  const clockInMs = day.openingTimeMs - generateInteger(45) * MINUTE_MS;
  const hasLocation = day.isToday || generateInteger(25) > 0;

  await client.callRoute('clockIn', {
    body: { id, occurredAt: new Date(clockInMs).toISOString(), ...(hasLocation && calculatePosition(shop, 0)) },
  });
  if (hasLocation) {
    const points = Array.from(
      { length: Math.ceil((day.closingTimeMs - clockInMs) / POINT_INTERVAL_MS) },
      (_, index) => ({
        ...calculatePosition(shop, index),
        shiftId: id,
        accuracyM: 12,
        recordedAt: new Date(clockInMs + index * POINT_INTERVAL_MS).toISOString(),
      }),
    );
    await client.callRoute('uploadLocationBatch', { body: { points: points.filter(() => generateInteger(10) > 0) } });
  }
  if (!day.isToday) {
    await client.callRoute('clockOut', {
      params: { id },
      body: { occurredAt: new Date(day.closingTimeMs).toISOString() },
    });
  }
}

/** Records a month's pay and review. The commission is left unpaid. */
export async function simulateMonthlyStaffRecords(
  owner: ApiClient,
  { seller: { memberId }, data }: DemoShop,
  { date, index }: DemoDay,
): Promise<void> {
  const generateInteger = createIntegerGenerator(`${data.name}:${index}`);
  const entries = [
    { kind: 'salary', amountMinor: 240_000 },
    { kind: 'commission', amountMinor: 8000 + 500 * generateInteger(20) },
    { kind: 'payout', amountMinor: 240_000, method: 'bank' },
  ] as const;
  for (const entry of entries) {
    await owner.callRoute('createCompEntry', { body: { ...entry, memberId, date } });
  }
  await owner.callRoute('createPerformanceReview', {
    body: { memberId, score: 3 + generateInteger(3), note: 'Monthly check-in' },
  });
}

export async function simulateWeeklyAssetUsage(
  owner: ApiClient,
  { seller: { memberId }, assetId, data }: DemoShop,
  { index }: DemoDay,
): Promise<void> {
  const generateInteger = createIntegerGenerator(`${data.name}:${index}`);
  await owner.callRoute('createAssetUsage', {
    params: { id: assetId },
    body: { memberId, note: 'Regular use', hours: 12 + generateInteger(20) },
  });
}
