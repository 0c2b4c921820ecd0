import type { Contact } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';

export const supplierSource: PickerSource<Contact> = {
  noun: 'supplier',
  ...bindListRoute('listContacts', { query: { type: 'supplier' } }),
  fetchItem: ({ api }, id) => api.callRoute('getContact', { params: { id } }),
  creation: {
    permission: 'contacts.manage',
    routeName: 'createContact',
    openForm: (navigation) => navigation.push('ContactForm', { type: 'supplier' }),
  },
};
