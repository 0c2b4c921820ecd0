import type { Membership } from '@company-manager/contract';
import type { Permission } from '@company-manager/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components/icon';
import type { FeatureParamList } from './features';

export type TabName =
  'HomeTab' | 'SellTab' | 'OrganisationTab' | 'AccountingTab' | 'ContactsTab' | 'ClockTab' | 'DocumentsTab' | 'MoreTab';
export type TabParamList = Record<TabName, undefined>;

export type RootParamList = FeatureParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };
export type AppNavigation = NativeStackNavigationProp<RootParamList>;

export interface ScreenProps<Name extends keyof RootParamList> {
  route: { params: RootParamList[Name] };
}

/** An entry of the More tab. */
export interface MenuItem {
  group: 'Trade' | 'People' | 'Company' | 'App';
  title: string;
  icon: IconName;
  permission?: Permission;
  isVisible?: (membership: Membership) => boolean;
  openScreen: (navigation: AppNavigation, membership: Membership) => void;
}

/** What one business area adds to the navigation. */
export interface Feature<ParamList> {
  screens: {
    [Name in keyof ParamList]: { title: string; component: ComponentType<{ route: { params: ParamList[Name] } }> };
  };
  menuItems: MenuItem[];
}
