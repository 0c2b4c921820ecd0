import type { Feature } from '../../navigation/types';
import { CompanyListScreen } from '../onboarding/company-list-screen';
import { CreateCompanyScreen } from '../onboarding/create-company-screen';
import { ApiKeyFormScreen } from './api-key-form-screen';
import { ApiKeyListScreen } from './api-key-list-screen';
import { CompanySettingsScreen } from './company-settings-screen';
import { DeviceListScreen } from './device-list-screen';
import { NameFormScreen } from './name-form-screen';
import { PasskeyListScreen } from './passkey-list-screen';
import { SettingsScreen } from './settings-screen';

export type SettingsParamList = {
  Settings: undefined;
  NameForm: undefined;
  CompanyList: undefined;
  CreateCompany: undefined;
  CompanySettings: undefined;
  PasskeyList: undefined;
  DeviceList: undefined;
  ApiKeyList: undefined;
  ApiKeyForm: undefined;
};

export const settingsFeature: Feature<SettingsParamList> = {
  screens: {
    Settings: { title: 'Settings', component: SettingsScreen },
    NameForm: { title: 'Change name', component: NameFormScreen },
    CompanyList: { title: 'Companies', component: CompanyListScreen },
    CreateCompany: { title: 'New company', component: CreateCompanyScreen },
    CompanySettings: { title: 'Company settings', component: CompanySettingsScreen },
    PasskeyList: { title: 'Passkeys', component: PasskeyListScreen },
    DeviceList: { title: 'Signed-in devices', component: DeviceListScreen },
    ApiKeyList: { title: 'API keys', component: ApiKeyListScreen },
    ApiKeyForm: { title: 'New API key', component: ApiKeyFormScreen },
  },
  menuItems: [
    {
      group: 'App',
      title: 'Settings',
      icon: 'cog-outline',
      openScreen: (navigation) => navigation.navigate('Settings'),
    },
  ],
};
