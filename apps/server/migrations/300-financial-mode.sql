CREATE TABLE backfills (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  request_hash bytea NOT NULL,
  start_date date NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'done', 'failed')),
  -- The events dated start_date or later, and how many of them the job has checked for an entry.
  event_count integer NOT NULL DEFAULT 0,
  processed_count integer NOT NULL DEFAULT 0,
  failure_count integer NOT NULL DEFAULT 0,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (created_by, company_id) REFERENCES members
);
CREATE UNIQUE INDEX ON backfills (company_id) WHERE status IN ('queued', 'running');
CALL enable_tenancy('backfills');
COMMENT ON TABLE backfills IS 'Not audited: the progress of a job, whose entries are audited.';

-- The order in which a backfill reads them. The other source tables have such an index for their lists.
CREATE INDEX ON balance_adjustments (company_id, date, created_at, id);
