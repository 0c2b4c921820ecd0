CREATE TABLE imports (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  request_hash bytea NOT NULL,
  entity text NOT NULL CHECK (entity IN (
    'branches', 'people', 'pos_units', 'customers', 'suppliers', 'products', 'price_rules', 'bom_lines',
    'opening_stock', 'comp_entries', 'assets', 'accounts')),
  file_key uuid NOT NULL,
  file_name text,
  column_mapping jsonb NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'validating', 'done', 'failed')),
  row_count integer NOT NULL,
  -- Totals of import_rows by outcome.
  created_count integer NOT NULL DEFAULT 0,
  updated_count integer NOT NULL DEFAULT 0,
  unchanged_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  failure_count integer NOT NULL DEFAULT 0,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (file_key, company_id) REFERENCES files,
  FOREIGN KEY (created_by, company_id) REFERENCES members
);
CREATE INDEX ON imports (company_id, sequence_number);
CALL enable_tenancy('imports');
-- Updates are the job's progress, and the records that it writes have their own events.
CALL enable_audit('imports', operations => 'INSERT', omitted_columns =>
  '{sequence_number,entity,status,column_mapping,created_count,updated_count,unchanged_count,skipped_count,failure_count}');

-- A row commits together with the records that it wrote, so the primary key stops a retried job from writing it twice.
CREATE TABLE import_rows (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  import_id uuid NOT NULL,
  row_number integer NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('created', 'updated', 'unchanged', 'skipped')),
  errors jsonb NOT NULL,
  PRIMARY KEY (import_id, company_id, row_number),
  FOREIGN KEY (import_id, company_id) REFERENCES imports
);
CALL enable_tenancy('import_rows');
COMMENT ON TABLE import_rows IS 'Not audited: the progress of a job, whose records are audited.';
