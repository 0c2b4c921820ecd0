import type { SourceType } from '@company-manager/contract';
import { createOptions } from '../../components/chip';
import { OptionFilter } from '../../components/list/filters';
import { SOURCE_TYPE_LABELS } from './ledger-text';

export function SourceTypeFilter(props: {
  value: SourceType | undefined;
  onChange: (value: SourceType | undefined) => void;
}) {
  return <OptionFilter title="Source" allLabel="All sources" options={createOptions(SOURCE_TYPE_LABELS)} {...props} />;
}
