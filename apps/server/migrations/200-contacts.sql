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
CREATE INDEX ON contacts (company_id, search_text, id) INCLUDE (type, archived, branch_id);
CALL enable_tenancy('contacts');
CALL enable_change_tracking('contacts');
CALL enable_audit('contacts', branch_columns => '{branch_id}');

CREATE TABLE contact_notes (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  contact_id uuid NOT NULL,
  -- The branch whose managers may read the note. Null limits it to the roles that see every branch.
  branch_id uuid,
  date date NOT NULL,
  note text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (contact_id, company_id) REFERENCES contacts,
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (created_by, company_id) REFERENCES members
);
CREATE INDEX ON contact_notes (contact_id);
CALL enable_tenancy('contact_notes');
-- The events keep the note's own id, because every branch reads the history of a shared contact.
CALL enable_audit('contact_notes', branch_columns => '{branch_id}');
