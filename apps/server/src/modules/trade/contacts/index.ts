export { getContactBalance } from './balances.ts';
export { getContact, getContactForUpdate } from './contacts.ts';
export { contactsModule } from './routes.ts';
export { matchContactScope } from './scope.ts';
