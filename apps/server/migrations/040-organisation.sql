CREATE TABLE companies (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  fiscal_start date NOT NULL,
  time_zone text NOT NULL,
  financial_mode boolean NOT NULL DEFAULT false,
  -- First date from which the ledger has an entry for every event.
  ledger_complete_from date,
  prices_include_tax boolean NOT NULL DEFAULT false,
  max_seller_discount_percent numeric(7, 4) NOT NULL DEFAULT 0,
  lock_date date,
  created_at timestamptz NOT NULL
);
CALL enable_tenancy('companies', 'id');
CALL enable_audit('companies');

-- The SELECT takes a new snapshot after the lock is granted, so it sees a change that the caller waited for.
CREATE FUNCTION lock_company(is_exclusive boolean) RETURNS TABLE (financial_mode boolean, lock_date date)
LANGUAGE plpgsql AS $$
DECLARE
  lock_key bigint := uuid_hash_extended(get_current_company_id(), 0);
BEGIN
  IF is_exclusive THEN
    PERFORM pg_advisory_xact_lock(lock_key);
  ELSE
    PERFORM pg_advisory_xact_lock_shared(lock_key);
  END IF;
  RETURN QUERY SELECT companies.financial_mode, companies.lock_date FROM companies WHERE id = get_current_company_id();
END $$;

CREATE TABLE branches (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  -- Unique across companies, because a client can choose it and other tables' keys use it without company_id.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  parent_id uuid,
  name text NOT NULL,
  deleted_at timestamptz,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (parent_id, company_id) REFERENCES branches
);
CALL enable_tenancy('branches');
CALL enable_audit('branches', branch_columns => '{id}');

-- Returns root_ids and their descendants. Deleted branches are included, because their history stays readable.
CREATE FUNCTION list_branch_subtree_ids(tree_company_id uuid, root_ids uuid[]) RETURNS uuid[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    WITH RECURSIVE subtree AS (
      SELECT id FROM branches WHERE company_id = tree_company_id AND id = ANY (root_ids)
      UNION
      SELECT branches.id FROM branches JOIN subtree ON branches.parent_id = subtree.id WHERE company_id = tree_company_id
    )
    SELECT id FROM subtree ORDER BY id);
END $$;

CREATE TABLE departments (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  branch_id uuid NOT NULL,
  name text NOT NULL,
  deleted_at timestamptz,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CREATE UNIQUE INDEX departments_name_unique ON departments (branch_id, name) WHERE deleted_at IS NULL;
CALL enable_tenancy('departments');
CALL enable_audit('departments', branch_columns => '{branch_id}');

-- The job titles that a branch offers for members.position.
CREATE TABLE positions (
  LIKE departments INCLUDING DEFAULTS INCLUDING GENERATED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CREATE UNIQUE INDEX positions_name_unique ON positions (branch_id, name) WHERE deleted_at IS NULL;
CALL enable_tenancy('positions');
CALL enable_audit('positions', branch_columns => '{branch_id}');

CREATE TABLE members (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- An API key acts as a member, so that it has a role, a scope and a name in the audit log. It is not a person.
  kind text NOT NULL DEFAULT 'person' CHECK (kind IN ('person', 'api_key')),
  -- Null until the invitation is accepted.
  auth_subject uuid REFERENCES users,
  name text NOT NULL,
  email text,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'accountant', 'employee', 'agent')),
  branch_ids uuid[] NOT NULL DEFAULT '{}',
  department_id uuid,
  position text,
  -- A declined or revoked invitation and a revoked API key are 'left' too, because other rows may refer to them.
  status text NOT NULL CHECK (status IN ('invited', 'active', 'left')),
  invited_at timestamptz,
  -- SHA-256 and last characters of an API key's secret.
  secret_hash bytea UNIQUE,
  secret_suffix text,
  location_consent boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (id, company_id),
  CONSTRAINT members_email_unique UNIQUE (email, company_id),
  FOREIGN KEY (department_id, company_id) REFERENCES departments,
  CHECK ((kind = 'person') = (email IS NOT NULL)),
  CHECK ((kind = 'api_key') = (secret_hash IS NOT NULL))
);
CREATE INDEX ON members (auth_subject);
CREATE INDEX ON members (company_id, search_text, id);
CALL enable_tenancy('members');
CALL enable_change_tracking('members');
CALL enable_audit('members', branch_columns => '{branch_ids}', omitted_columns => '{kind,auth_subject,secret_hash}');

-- A row, unlike a sequence, rolls back with its transaction, so numbers have no gaps.
CREATE TABLE counters (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  key text NOT NULL,
  value bigint NOT NULL,
  PRIMARY KEY (company_id, key)
);
CALL enable_tenancy('counters');
COMMENT ON TABLE counters IS 'Not audited: the numbered documents are.';
