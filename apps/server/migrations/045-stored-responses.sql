-- The response to each create request that had a client id, except those whose records have their own request_hash.
CREATE TABLE stored_responses (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  response jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id)
);
CREATE INDEX ON stored_responses (company_id, created_at);
CALL enable_tenancy('stored_responses');
COMMENT ON TABLE stored_responses IS 'Not audited: the created records are.';
