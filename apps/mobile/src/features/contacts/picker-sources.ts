import type { Contact, ContactType } from '@company-manager/contract';
import { bindListRoute, type PickerSource } from '../../components/picker/picker-source';

function createContactSource(type: ContactType): PickerSource<Contact> {
  return {
    noun: type,
    ...bindListRoute('listContacts', { query: { type } }),
    fetchItem: ({ api }, id) => api.callRoute('getContact', { params: { id } }),
    creation: {
      permission: 'contacts.manage',
      routeName: 'createContact',
      openForm: (navigation) => navigation.push('ContactForm', { type }),
    },
  };
}

export const customerSource = createContactSource('customer');
export const supplierSource = createContactSource('supplier');
