import { type Payment } from '@company-manager/contract';
import { useFormatters } from '../formatting/use-formatters';
import { DetailRow } from './rows';

export function VoidRows({ record }: { record: Pick<Payment, 'voidDate' | 'voidReason'> }) {
  const { formatDate } = useFormatters();
  return (
    <>
      <DetailRow label="Voided on" value={record.voidDate && formatDate(record.voidDate)} />
      <DetailRow label="Reason" value={record.voidReason} />
    </>
  );
}
