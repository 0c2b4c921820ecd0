import type { DashboardList } from '@company-manager/contract';
import type { IconName } from '../../components/icon';
import { usePeriodPresets } from '../../components/list/periods';
import { ListRow } from '../../components/rows';
import { Section } from '../../components/section';
import { formatCount } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/hooks';

export function AttentionSection({ attention }: Pick<DashboardList, 'attention'>) {
  const navigation = useAppNavigation();
  const { last7Days } = usePeriodPresets();
  const { salesToReviewCount, flaggedShiftCount, documentsToSignCount, expiringDocumentCount } = attention;
  const items: { count: number; icon: IconName; title: string; onPress: () => void }[] = [
    {
      count: salesToReviewCount,
      icon: 'alert-circle-outline',
      title: `${formatCount(salesToReviewCount, 'sale')} to review`,
      onPress: () => navigation.navigate('SalesReview'),
    },
    {
      count: flaggedShiftCount,
      icon: 'flag-outline',
      title: `${formatCount(flaggedShiftCount, 'flagged shift')} in the last 7 days`,
      onPress: () => navigation.navigate('ShiftList', { status: 'flagged', period: last7Days }),
    },
    {
      count: documentsToSignCount,
      icon: 'draw-pen',
      title: `${formatCount(documentsToSignCount, 'document')} to sign`,
      onPress: () => navigation.navigate('DocumentList', { awaitingMySignature: true }),
    },
    {
      count: expiringDocumentCount,
      icon: 'file-clock-outline',
      title: `${formatCount(expiringDocumentCount, 'document')} about to expire`,
      onPress: () => navigation.navigate('DocumentList', { expiresSoon: true }),
    },
  ];
  const pendingItems = items.filter((item) => item.count > 0);
  if (pendingItems.length === 0) {
    return null;
  }
  return (
    <Section title="Needs attention">
      {pendingItems.map(({ icon, title, onPress }) => (
        <ListRow key={icon} icon={icon} title={title} onPress={onPress} />
      ))}
    </Section>
  );
}
