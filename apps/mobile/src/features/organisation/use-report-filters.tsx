import type { ReportQuery } from '@company-manager/contract';
import { useState, type ReactElement } from 'react';
import { DateRangeFilter } from '../../components/list/date-range-filter';
import { RecordFilter } from '../../components/list/filters';
import type { Period } from '../../components/list/periods';
import type { PickerItem } from '../../components/picker/picker-source';
import { branchSource } from './picker-sources';

export interface ReportSelection {
  period: Period;
  branch?: PickerItem;
}

export interface ReportFilters {
  /** Pass it to another screen to open that with the same filters. */
  selection: ReportSelection;
  query: ReportQuery;
  isFiltered: boolean;
  chips: ReactElement;
}

/** Holds the date and branch filters of a list, report or dashboard. */
export function useReportFilters(initialSelection: ReportSelection, { allowsAllDates = true } = {}): ReportFilters {
  const [period, setPeriod] = useState(initialSelection.period);
  const [branch, setBranch] = useState(initialSelection.branch);
  return {
    selection: { period, branch },
    query: { from: period.from, to: period.to, branch: branch?.id },
    isFiltered: period.from !== undefined || branch !== undefined,
    chips: (
      <>
        <DateRangeFilter value={period} onChange={setPeriod} allowsAllDates={allowsAllDates} />
        <RecordFilter allLabel="All branches" source={branchSource} value={branch} onChange={setBranch} />
      </>
    ),
  };
}
