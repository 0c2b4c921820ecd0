import type { Feature } from '../../navigation/types';
import { LiveMapScreen } from './live-map-screen';
import { LocationSharingScreen } from './location-sharing-screen';
import { TrailScreen } from './trail-screen';

export type LocationParamList = {
  LiveMap: undefined;
  LocationSharing: undefined;
  Trail: { memberId: string; memberName: string; date: string };
};

export const locationFeature: Feature<LocationParamList> = {
  screens: {
    LiveMap: { title: 'Live Map', component: LiveMapScreen },
    LocationSharing: { title: 'Location sharing', component: LocationSharingScreen },
    Trail: { title: 'Location trail', component: TrailScreen },
  },
  menuItems: [
    {
      group: 'People',
      title: 'Live Map',
      icon: 'map-marker-radius-outline',
      permission: 'locations.read',
      openScreen: (navigation) => navigation.navigate('LiveMap'),
    },
  ],
};
