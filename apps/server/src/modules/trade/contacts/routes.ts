import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { contactRoutes } from '@company-manager/contract';
import { createContact, getContact, listContacts } from './contacts.ts';

export const contactsModule: ServerModule = {
  routes: bindRoutes(contactRoutes, {
    listContacts: (context, { query }) => listContacts(context, query),
    getContact: (context, { params }) => getContact(context, params.id),
    createContact: (context, { body }) => createContact(context, body),
  }),
};
