import type { ContactType } from '@company-manager/contract';
import { buildNameOrCodeSynonyms, hasTaxIds } from '../columns/ambiguous-synonyms.ts';
import { BOOLEAN, DATE, ID_COLUMN, MONEY, TEXT } from '../columns/column-types.ts';
import { BRANCH_COLUMN, EMAIL_COLUMN } from '../planning/references.ts';

const NAME_SYNONYMS = {
  customer: ['Customer name', 'Client name', buildNameOrCodeSynonyms(['Customer', 'Client', 'Kunde', 'Cliente'])],
  supplier: [
    'Supplier name',
    'Vendor name',
    buildNameOrCodeSynonyms(['Supplier', 'Vendor', 'Lieferant', 'Proveedor', 'Fournisseur']),
  ],
};

const BALANCE_MEANINGS = { customer: 'what the customer owes you', supplier: 'what you owe the supplier' };

export function buildContactColumns(type: ContactType) {
  return {
    name: {
      ...TEXT,
      label: 'Name',
      isRequired: true,
      synonyms: [
        ...NAME_SYNONYMS[type],
        'Company name',
        'Business name',
        'Full name',
        'Company',
        'Contact name',
        'Nombre',
        'Nom',
        'Nome',
      ],
    },
    taxId: {
      ...TEXT,
      label: 'Tax ID',
      synonyms: [
        'Tax ID number',
        'Tax number',
        'Tax no',
        'VAT number',
        'VAT no',
        'VAT ID',
        { headers: ['VAT'], meanings: 'VAT numbers, rates or amounts', isProven: hasTaxIds },
        'TIN',
        'EIN',
        'GSTIN',
        'ABN',
        'NIF',
        'USt-IdNr',
      ],
      hint: `An existing tax ID updates that ${type}`,
    },
    phone: {
      ...TEXT,
      label: 'Phone',
      synonyms: [
        'Phone number',
        'Phone no',
        'Telephone',
        'Telephone number',
        'Tel',
        'Tel number',
        'Mobile',
        'Mobile number',
        'Cell',
        'Cell number',
        'Telefon',
        'Teléfono',
      ],
    },
    email: EMAIL_COLUMN,
    creditLimitMinor: { ...MONEY, label: 'Credit limit', hint: 'Leave it blank for no limit. 0 allows no credit' },
    branchName: BRANCH_COLUMN,
    openingBalanceMinor: {
      ...MONEY,
      label: 'Opening balance',
      synonyms: [
        'Starting balance',
        'Balance brought forward',
        {
          headers: ['Balance'],
          meanings: `what the ${type} owes you or what you owe them. Opening balance is ${BALANCE_MEANINGS[type]}`,
        },
      ],
      hint: `Enter ${BALANCE_MEANINGS[type]}`,
    },
    openingDate: {
      ...DATE,
      label: 'Opening balance date',
      field: 'date',
      synonyms: ['Balance date'],
      hint: 'Today if blank',
    },
    openingBranchName: { ...TEXT, label: 'Opening balance branch', hint: `For a ${type} that all branches share` },
    archived: { ...BOOLEAN, label: 'Archived' },
    id: ID_COLUMN,
  };
}
