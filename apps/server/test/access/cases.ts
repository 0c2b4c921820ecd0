/** Expected statuses for a private record, by who may use the route. */
export const FOR_MANAGERS = { otherOwner: 404, otherManager: 404, employee: 403, accountant: 403 };
export const FOR_MANAGERS_AND_ACCOUNTANTS = { ...FOR_MANAGERS, accountant: 200 };
export const FOR_ANY_ROLE = { ...FOR_MANAGERS_AND_ACCOUNTANTS, employee: 404 };
/** The accountant's status differs by route, so add it where it is tested. */
export const NOT_FOUND = { otherOwner: 404, otherManager: 404, employee: 404 };

/** Expected statuses for a route that names no private record, such as a list, which must omit them. */
export const ALLOWED = { otherOwner: 200, otherManager: 200, employee: 200, accountant: 200 };
export const ALLOWED_FOR_LEDGER_ROLES = { ...ALLOWED, otherManager: 403, employee: 403 };
export const ALLOWED_FOR_OWNERS = { ...ALLOWED_FOR_LEDGER_ROLES, accountant: 403 };

/** Returns a `buildInput` for a route whose `id` is that of the fixture `recordName`. */
export function bindRecord(recordName, body) {
  return (fixtures) => ({ params: { id: fixtures[recordName].id }, body });
}

export function buildManagerCase(name, status, buildInput) {
  return { name, caller: 'otherManager', status, buildInput };
}
