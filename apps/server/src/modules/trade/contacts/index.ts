export { EMPTY_AGEING, buildAgeingQuery } from './ageing.ts';
export { getContactBalance } from './balances.ts';
export {
  createContact,
  getContact,
  getContactForUpdate,
  getContactInScope,
  listContacts,
  updateContact,
  type ContactRecord,
} from './contacts.ts';
export { contactsModule } from './routes.ts';
export { matchContactScope, matchTradeBranches } from './scope.ts';
export { searchByContact } from './search.ts';
