import type { Feature } from '../../navigation/types';
import { SettingsScreen } from './settings-screen';

export type SettingsParamList = { Settings: undefined };

export const settingsFeature: Feature<SettingsParamList> = {
  screens: { Settings: { title: 'Settings', component: SettingsScreen } },
  menuItems: [
    {
      group: 'App',
      title: 'Settings',
      icon: 'cog-outline',
      openScreen: (navigation) => navigation.navigate('Settings'),
    },
  ],
};
