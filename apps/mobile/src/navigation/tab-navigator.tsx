import type { Role } from '@company-manager/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMembership } from '../api/session-hooks';
import { Icon, type IconName } from '../components/icon';
import { AccountingScreen } from '../features/accounting/accounting-screen';
import { ClockScreen } from '../features/attendance/clock-screen';
import { ContactListScreen } from '../features/contacts/contact-list-screen';
import { DocumentListScreen } from '../features/documents/document-list-screen';
import { HomeScreen } from '../features/home/home-screen';
import { OrganisationScreen } from '../features/organisation/organisation-screen';
import { SaleScreen } from '../features/sales/sale-screen';
import { useAppTheme } from '../theme';
import { MoreScreen } from './more-screen';
import { ScreenFrame } from './screen-frame';
import type { TabName, TabParamList } from './types';
import { useHeaderOptions } from './use-header-options';

const TAB_BAR_HEIGHT = 56;

const TAB_BY_NAME: Record<TabName, { title: string; icon: IconName; component: ComponentType }> = {
  HomeTab: { title: 'Home', icon: 'home-outline', component: HomeScreen },
  SellTab: { title: 'Sell', icon: 'cart-outline', component: SaleScreen },
  OrganisationTab: { title: 'Organisation', icon: 'sitemap-outline', component: OrganisationScreen },
  AccountingTab: { title: 'Accounting', icon: 'scale-balance', component: AccountingScreen },
  ContactsTab: { title: 'Contacts', icon: 'account-box-outline', component: ContactListScreen },
  ClockTab: { title: 'Clock', icon: 'clock-outline', component: ClockScreen },
  DocumentsTab: { title: 'Documents', icon: 'file-sign', component: DocumentListScreen },
  MoreTab: { title: 'More', icon: 'menu', component: MoreScreen },
};

const TAB_NAMES_BY_ROLE: Record<Role, TabName[]> = {
  owner: ['HomeTab', 'SellTab', 'OrganisationTab', 'AccountingTab', 'MoreTab'],
  manager: ['HomeTab', 'SellTab', 'OrganisationTab', 'ClockTab', 'MoreTab'],
  accountant: ['HomeTab', 'AccountingTab', 'ContactsTab', 'MoreTab'],
  employee: ['HomeTab', 'ClockTab', 'SellTab', 'DocumentsTab', 'MoreTab'],
  agent: ['HomeTab', 'ClockTab', 'SellTab', 'DocumentsTab', 'MoreTab'],
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { role, company } = useMembership();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const headerOptions = useHeaderOptions();
  const tabNames = TAB_NAMES_BY_ROLE[role].filter((name) => name !== 'AccountingTab' || company.financialMode);

  return (
    <Tab.Navigator
      screenOptions={{
        ...headerOptions,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        // The negative margin cancels the item's padding, so that "Organisation" fits at 320 points.
        tabBarLabelStyle: { marginHorizontal: -5, maxWidth: 96 },
        tabBarAllowFontScaling: false,
      }}
      screenLayout={({ children }) => <ScreenFrame hasTabBar>{children}</ScreenFrame>}
    >
      {tabNames.map((name) => {
        const { title, icon, component } = TAB_BY_NAME[name];
        return (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title,
              tabBarAccessibilityLabel: `${title} tab`,
              tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
            }}
          />
        );
      })}
    </Tab.Navigator>
  );
}
