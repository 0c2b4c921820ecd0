CREATE TABLE assets (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  -- Unique across companies, because a client can choose it and other tables' keys use it without company_id.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  tag text NOT NULL,
  name text NOT NULL,
  category text NOT NULL,
  purchase_cost_minor bigint NOT NULL CHECK (purchase_cost_minor >= 0),
  purchase_date date NOT NULL,
  -- The owning branch, which decides access. An allocation does not change it.
  branch_id uuid,
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'allocated', 'maintenance', 'retired')),
  allocated_to_type text CHECK (allocated_to_type IN ('member', 'branch')),
  allocated_to_id uuid,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name || ' ' || tag || ' ' || category)) STORED,
  PRIMARY KEY (id, company_id),
  CONSTRAINT assets_tag_unique UNIQUE (tag, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  CHECK ((status = 'allocated') = (allocated_to_id IS NOT NULL)),
  CHECK ((allocated_to_type IS NULL) = (allocated_to_id IS NULL))
);
CREATE INDEX ON assets (company_id, search_text, id);
CREATE INDEX ON assets (branch_id);
CREATE INDEX ON assets (allocated_to_id);
CALL enable_tenancy('assets');
CALL enable_audit('assets', branch_columns => '{branch_id}', omitted_columns => '{allocated_to_type}');

CREATE TABLE asset_allocations (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  asset_id uuid NOT NULL,
  allocated_to_type text NOT NULL CHECK (allocated_to_type IN ('member', 'branch')),
  allocated_to_id uuid NOT NULL,
  allocated_at timestamptz NOT NULL,
  returned_at timestamptz,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (asset_id, company_id) REFERENCES assets
);
CREATE INDEX ON asset_allocations (asset_id, sequence_number);
CREATE UNIQUE INDEX ON asset_allocations (asset_id) WHERE returned_at IS NULL;
CALL enable_tenancy('asset_allocations');
COMMENT ON TABLE asset_allocations IS 'Not audited: each row repeats an audited change of assets.allocated_to_id.';

CREATE TABLE asset_usages (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  asset_id uuid NOT NULL,
  -- The asset's branch when the usage was logged.
  branch_id uuid,
  member_id uuid NOT NULL,
  note text NOT NULL,
  hours numeric(8, 2) CHECK (hours > 0),
  date date NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (asset_id, company_id) REFERENCES assets,
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (member_id, company_id) REFERENCES members
);
CREATE INDEX ON asset_usages (asset_id, date, sequence_number);
CREATE INDEX ON asset_usages (company_id, date);
CALL enable_tenancy('asset_usages');
CALL enable_audit('asset_usages', id_column => 'asset_id', branch_columns => '{branch_id}',
  omitted_columns => '{sequence_number, branch_id}');
