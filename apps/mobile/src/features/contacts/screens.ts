import type { ContactType } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { ContactFormScreen } from './contact-form-screen';
import { ContactListScreen } from './contact-list-screen';

export type ContactsParamList = { ContactList: undefined; ContactForm: { type: ContactType } };

export const contactsFeature: Feature<ContactsParamList> = {
  screens: {
    ContactList: { title: 'Contacts', component: ContactListScreen },
    ContactForm: { title: 'Contact', component: ContactFormScreen },
  },
  menuItems: [
    {
      group: 'Trade',
      title: 'Contacts',
      icon: 'account-box-outline',
      isVisible: ({ role }) => role !== 'accountant',
      openScreen: (navigation) => navigation.navigate('ContactList'),
    },
  ],
};
