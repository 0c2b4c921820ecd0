import type { Feature } from '../../navigation/types';
import { FinancialModeScreen } from './financial-mode-screen';
import { JournalEntryScreen } from './journal-entry-screen';
import { JournalScreen } from './journal-screen';
import { TrialBalanceScreen } from './trial-balance-screen';

export type AccountingParamList = {
  FinancialMode: undefined;
  Journal: undefined;
  JournalEntryDetail: { id: string };
  TrialBalance: undefined;
};

export const accountingFeature: Feature<AccountingParamList> = {
  screens: {
    FinancialMode: { title: 'Financial mode', component: FinancialModeScreen },
    Journal: { title: 'Journal', component: JournalScreen },
    JournalEntryDetail: { title: 'Journal entry', component: JournalEntryScreen },
    TrialBalance: { title: 'Trial Balance', component: TrialBalanceScreen },
  },
  menuItems: [],
};
