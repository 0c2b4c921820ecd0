export const ROLES = ['owner', 'manager', 'accountant', 'employee', 'agent'] as const;
export type Role = (typeof ROLES)[number];

// A permission applies within the member's branch scope. Access to a member's own records needs none.
const rolesByPermission = {
  'company.manage': ['owner'],
  'people.manage': ['owner', 'manager'],
  'people.readNames': ['owner', 'manager', 'accountant'],
  'locations.read': ['owner', 'manager'],
  'compensation.manage': ['owner', 'manager', 'accountant'],
  'contacts.manage': ['owner', 'manager'],
  'contacts.read': ['owner', 'manager', 'accountant'],
  'customers.add': ['owner', 'manager', 'employee', 'agent'],
  'catalogue.manage': ['owner'],
  'catalogue.read': ['owner', 'manager', 'accountant'],
  'products.add': ['owner', 'manager'],
  'priceRules.manage': ['owner', 'manager'],
  'stock.manage': ['owner', 'manager'],
  'stock.read': ['owner', 'manager', 'accountant'],
  'sales.record': ['owner', 'manager', 'employee', 'agent'],
  'sales.override': ['owner', 'manager'],
  'payments.manage': ['owner', 'manager', 'accountant'],
  'assets.manage': ['owner', 'manager'],
  'assets.read': ['owner', 'manager', 'accountant'],
  'documents.manage': ['owner', 'manager'],
  'ledger.manage': ['owner', 'accountant'],
  'audit.read': ['owner', 'accountant'],
  'spreadsheets.use': ['owner', 'manager', 'accountant'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof rolesByPermission;

export function hasPermission(member: { role: Role }, permission: Permission): boolean {
  const roles: Role[] = rolesByPermission[permission];
  return roles.includes(member.role);
}

export function hasCompanyWideScope(member: { role: Role }): boolean {
  return member.role === 'owner' || member.role === 'accountant';
}

/** An Owner manages every role, and a manager only employees and agents. */
export function canManageMember(actor: { role: Role }, member: { role: Role }): boolean {
  return (
    actor.role === 'owner' || (actor.role === 'manager' && (member.role === 'employee' || member.role === 'agent'))
  );
}
