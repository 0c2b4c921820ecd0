import type { Contact, ContactType, PaymentInput } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { BalanceAdjustmentFormScreen } from './balance-adjustment-form-screen';
import { CollectPaymentScreen } from './collect-payment-screen';
import { DailySummaryScreen } from './daily-summary-screen';
import { PaymentFormScreen } from './payment-form-screen';
import { PaymentListScreen } from './payment-list-screen';
import { BalanceAdjustmentDetailScreen, PaymentDetailScreen } from './transaction-detail-screens';

export type PaymentsParamList = {
  PaymentList: undefined;
  PaymentDetail: { id: string };
  PaymentForm: { contactType: ContactType; initialValues?: Partial<PaymentInput> };
  CollectPayment: { posId: string };
  DailySummary: { posId: string };
  BalanceAdjustmentDetail: { id: string };
  BalanceAdjustmentForm: { contact: Contact };
};

export const paymentsFeature: Feature<PaymentsParamList> = {
  screens: {
    PaymentList: { title: 'Payments', component: PaymentListScreen },
    PaymentDetail: { title: 'Payment', component: PaymentDetailScreen },
    PaymentForm: { title: 'New payment', component: PaymentFormScreen },
    CollectPayment: { title: 'Collect payment', component: CollectPaymentScreen },
    DailySummary: { title: 'Daily summary', component: DailySummaryScreen },
    BalanceAdjustmentDetail: { title: 'Balance adjustment', component: BalanceAdjustmentDetailScreen },
    BalanceAdjustmentForm: { title: 'Adjust balance', component: BalanceAdjustmentFormScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Payments',
      icon: 'cash-multiple',
      openScreen: (navigation) => navigation.navigate('PaymentList'),
    },
  ],
};
