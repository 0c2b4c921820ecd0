import { bindRoutes } from '#platform/http/bind-routes.ts';
import type { ServerModule } from '#platform/module.ts';
import { contactActivityRoutes, contactRoutes } from '@company-manager/contract';
import { getContactAgeing } from './ageing.ts';
import { createContact, getContact, listContacts, updateContact } from './contacts.ts';
import { createContactNote, deleteContactNote } from './notes.ts';
import { getContactStatement } from './statement.ts';
import { listContactActivity } from './timeline.ts';

export const contactsModule: ServerModule = {
  routes: [
    ...bindRoutes(contactRoutes, {
      listContacts: (context, { query }) => listContacts(context, query),
      getContact: (context, { params }) => getContact(context, params.id),
      createContact: (context, { body }) => createContact(context, body),
      updateContact: (context, { params, body }) => updateContact(context, params.id, body),
    }),
    ...bindRoutes(contactActivityRoutes, {
      getContactAgeing: (context, { params }) => getContactAgeing(context, params.id),
      getContactStatement: (context, { params, query }) => getContactStatement(context, params.id, query),
      listContactActivity: (context, { params, query }) => listContactActivity(context, params.id, query),
      createContactNote: (context, { params, body }) => createContactNote(context, params.id, body),
      deleteContactNote: (context, { params }) => deleteContactNote(context, params.id),
    }),
  ],
};
