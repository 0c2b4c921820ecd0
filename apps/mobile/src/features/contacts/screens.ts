import type { Contact, ContactType } from '@company-manager/contract';
import type { Feature } from '../../navigation/types';
import { ContactDetailScreen } from './contact-detail-screen';
import { ContactFormScreen } from './contact-form-screen';
import { ContactListScreen } from './contact-list-screen';
import { NoteFormScreen } from './note-form-screen';
import { StatementScreen } from './statement-screen';

export type ContactsParamList = {
  ContactList: undefined;
  ContactDetail: { id: string };
  ContactForm: { type: ContactType; contact?: Contact };
  ContactNoteForm: { contactId: string };
  ContactStatement: { contact: Contact };
};

export const contactsFeature: Feature<ContactsParamList> = {
  screens: {
    ContactList: { title: 'Contacts', component: ContactListScreen },
    ContactDetail: { title: 'Contact', component: ContactDetailScreen },
    ContactForm: { title: 'Contact', component: ContactFormScreen },
    ContactNoteForm: { title: 'New note', component: NoteFormScreen },
    ContactStatement: { title: 'Statement', component: StatementScreen },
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
