import type { Account, AgeingBucket, ContactType, JournalEntry, ReportFigure } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import type { ReportSelection } from '../organisation/use-report-filters';
import { AccountDetailScreen } from './account-detail-screen';
import { AccountFormScreen } from './account-form-screen';
import { AccountLedgerScreen } from './account-ledger-screen';
import { AccountListScreen } from './account-list-screen';
import { BackfillFormScreen } from './backfill-form-screen';
import { FinancialModeScreen } from './financial-mode-screen';
import { JournalEntryFormScreen } from './journal-entry-form-screen';
import { JournalEntryScreen } from './journal-entry-screen';
import { JournalScreen } from './journal-screen';
import { LockDateScreen } from './lock-date-screen';
import { AgeingScreen } from './reports/ageing-screen';
import { AggregatedStatementsScreen } from './reports/aggregated-statements-screen';
import { CashFlowScreen } from './reports/cash-flow-screen';
import { FigureLinesScreen } from './reports/figure-lines-screen';
import { ReconciliationScreen } from './reports/reconciliation-screen';
import { BalanceSheetScreen, ProfitAndLossScreen } from './reports/statement-screens';
import { TaxSummaryScreen } from './reports/tax-summary-screen';
import { TrialBalanceScreen } from './reports/trial-balance-screen';
import type { LineFilters } from './reports/use-open-lines';
import { ReversalFormScreen } from './reversal-form-screen';

export type AccountingParamList = {
  AccountList: undefined;
  AccountDetail: { id: string };
  AccountForm: { account: Account } | undefined;
  AccountLedger: { id: string } & Partial<LineFilters>;
  FigureLines: { figure: ReportFigure; label: string } & LineFilters;
  Journal: undefined;
  JournalEntryDetail: { id: string };
  JournalEntryForm: undefined;
  JournalReversalForm: { entry: JournalEntry };
  FinancialMode: undefined;
  BackfillForm: { firstEventDate: string };
  LockDate: undefined;
  BalanceSheet: undefined;
  ProfitAndLoss: undefined;
  TrialBalance: undefined;
  CashFlow: undefined;
  AggregatedStatements: undefined;
  TaxSummary: undefined;
  Ageing: { contactType: ContactType; bucket?: AgeingBucket; selection?: ReportSelection };
  Reconciliation: undefined;
};

export const accountingFeature: Feature<AccountingParamList> = {
  screens: {
    AccountList: { title: 'Chart of accounts', component: AccountListScreen },
    AccountDetail: { title: 'Account', component: AccountDetailScreen },
    AccountForm: { title: 'New account', component: AccountFormScreen },
    AccountLedger: { title: 'Ledger', component: AccountLedgerScreen },
    FigureLines: { title: 'Journal lines', component: FigureLinesScreen },
    Journal: { title: 'Journal', component: JournalScreen },
    JournalEntryDetail: { title: 'Journal entry', component: JournalEntryScreen },
    JournalEntryForm: { title: 'New manual entry', component: JournalEntryFormScreen },
    JournalReversalForm: { title: 'Reverse entry', component: ReversalFormScreen },
    FinancialMode: { title: 'Financial mode', component: FinancialModeScreen },
    BackfillForm: { title: 'Post past activity', component: BackfillFormScreen },
    LockDate: { title: 'Lock date', component: LockDateScreen },
    BalanceSheet: { title: 'Balance Sheet', component: BalanceSheetScreen },
    ProfitAndLoss: { title: 'Profit and Loss', component: ProfitAndLossScreen },
    TrialBalance: { title: 'Trial Balance', component: TrialBalanceScreen },
    CashFlow: { title: 'Cash Flow', component: CashFlowScreen },
    AggregatedStatements: { title: 'Aggregated Statements', component: AggregatedStatementsScreen },
    TaxSummary: { title: 'Tax Summary', component: TaxSummaryScreen },
    Ageing: { title: 'Ageing', component: AgeingScreen },
    Reconciliation: { title: 'Reconciliation', component: ReconciliationScreen },
  },
  menuItems: [],
};
