import type { Feature } from '../../navigation/types';
import { CompBalanceListScreen } from './comp-balance-list-screen';
import { CompEntryDetailScreen } from './comp-entry-detail-screen';
import { CompEntryFormScreen } from './comp-entry-form-screen';
import { CompLedgerScreen } from './comp-ledger-screen';

export type CompensationParamList = {
  CompBalanceList: undefined;
  CompLedger: { memberId: string };
  CompEntryDetail: { id: string };
  CompEntryForm: { memberId: string };
};

export const compensationFeature: Feature<CompensationParamList> = {
  screens: {
    CompBalanceList: { title: 'Compensation', component: CompBalanceListScreen },
    CompLedger: { title: 'Compensation', component: CompLedgerScreen },
    CompEntryDetail: { title: 'Compensation entry', component: CompEntryDetailScreen },
    CompEntryForm: { title: 'New entry', component: CompEntryFormScreen },
  },
  menuItems: [
    {
      group: 'People',
      title: 'Compensation',
      icon: 'account-cash-outline',
      permission: 'compensation.manage',
      openScreen: (navigation) => navigation.navigate('CompBalanceList'),
    },
    {
      group: 'People',
      title: 'My compensation',
      icon: 'wallet-outline',
      openScreen: (navigation, { memberId }) => navigation.navigate('CompLedger', { memberId }),
    },
  ],
};
