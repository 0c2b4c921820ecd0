import { hasPermission } from '@company-manager/domain';
import { useMembership } from '../api/session-hooks';
import { ListRow } from '../components/rows';
import { ScrollScreen } from '../components/scroll-screen';
import { Section } from '../components/section';
import { features } from './features';
import { useAppNavigation } from './hooks';
import type { MenuItem } from './types';

const MENU_GROUPS: MenuItem['group'][] = ['Trade', 'People', 'Company', 'App'];

export function MoreScreen() {
  const membership = useMembership();
  const navigation = useAppNavigation();
  const visibleItems = features
    .flatMap((feature) => feature.menuItems)
    .filter(({ permission }) => !permission || hasPermission(membership, permission))
    .filter(({ isVisible }) => !isVisible || isVisible(membership));
  const itemsByGroup = Object.groupBy(visibleItems, (item) => item.group);

  return (
    <ScrollScreen>
      {MENU_GROUPS.filter((group) => itemsByGroup[group]).map((group) => (
        <Section key={group} title={group}>
          {itemsByGroup[group]?.map(({ title, icon, openScreen }) => (
            <ListRow key={title} title={title} icon={icon} onPress={() => openScreen(navigation, membership)} />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
