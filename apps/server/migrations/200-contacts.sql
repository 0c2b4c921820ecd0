CREATE TABLE contacts (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('customer', 'supplier')),
  name text NOT NULL,
  -- Null if every branch shares the contact.
  branch_id uuid,
  tax_id text,
  phone text,
  email text,
  -- Null is unlimited, and 0 is no credit.
  credit_limit_minor bigint CHECK (credit_limit_minor >= 0),
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(
    name || ' ' || coalesce(tax_id, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(email, ''))) STORED,
  PRIMARY KEY (id, company_id),
  CONSTRAINT contacts_tax_id_unique UNIQUE (tax_id, type, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CREATE INDEX ON contacts (company_id, type, search_text, id);
CALL enable_tenancy('contacts');
CALL enable_change_tracking('contacts');
CALL enable_audit('contacts', branch_columns => '{branch_id}');
