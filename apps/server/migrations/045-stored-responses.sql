-- The response to each create request that had a client id, except those whose records have their own request_hash.
CREATE TABLE stored_responses (
  -- Null for the request that creates a company.
  company_id uuid DEFAULT get_current_company_id() REFERENCES companies,
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  response jsonb NOT NULL,
  UNIQUE (id, company_id)
);
CALL enable_tenancy('stored_responses');
COMMENT ON TABLE stored_responses IS 'Not audited: the created records are.';
