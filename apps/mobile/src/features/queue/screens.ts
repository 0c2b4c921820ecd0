import type { Feature } from '../../navigation/types';
import { QueueScreen } from './queue-screen';

export type QueueParamList = { Queue: undefined };

export const queueFeature: Feature<QueueParamList> = {
  screens: { Queue: { title: 'Unsent items', component: QueueScreen } },
  menuItems: [
    {
      group: 'App',
      title: 'Unsent items',
      icon: 'cloud-upload-outline',
      openScreen: (navigation) => navigation.navigate('Queue'),
    },
  ],
};
