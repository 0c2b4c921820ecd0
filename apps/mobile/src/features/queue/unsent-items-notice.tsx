import { useQuery } from '@tanstack/react-query';
import { Notice } from '../../components/notice';
import { formatCount } from '../../formatting/text';
import { useServices } from '../../services/context';

/** A 401 at checkout leads to sign-in without a receipt. Without this notice the seller would enter the sale twice. */
export function UnsentItemsNotice() {
  const { commandQueue } = useServices();
  const { data: pendingCount } = useQuery({
    queryKey: ['pendingCommandCount'],
    queryFn: () => commandQueue.countPendingCommands(),
    gcTime: 0,
  });
  if (!pendingCount) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`This phone has saved ${formatCount(pendingCount, 'unsent item')}. Sales and clock events are sent when the person who entered them signs in, so do not enter them again.`}
    />
  );
}
