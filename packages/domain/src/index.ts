export * from './dates.ts';
export * from './line-amounts.ts';
export * from './money.ts';
export * from './permissions.ts';
export * from './prices.ts';
export * from './quantity.ts';
