import type { Feature } from '../../navigation/types';

export type PaymentsParamList = Record<never, undefined>;

export const paymentsFeature: Feature<PaymentsParamList> = { screens: {}, menuItems: [] };
