CREATE TABLE files (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  -- The API calls it fileKey.
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('document', 'signature', 'import')),
  size_bytes integer NOT NULL CHECK (size_bytes > 0),
  -- Both are null until the bytes have been stored.
  sha256 text,
  mime_type text,
  -- Set when a record starts to refer to the file. A job deletes unconfirmed files.
  is_confirmed boolean NOT NULL DEFAULT false,
  -- Null for a signature that was drawn on the signing page.
  uploaded_by uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (uploaded_by, company_id) REFERENCES members,
  CHECK ((sha256 IS NULL) = (mime_type IS NULL)),
  CHECK (sha256 IS NOT NULL OR NOT is_confirmed)
);
CREATE INDEX ON files (company_id, created_at) WHERE NOT is_confirmed;
CALL enable_tenancy('files');
COMMENT ON TABLE files IS 'Not audited: a file is immutable, and the record that refers to it is audited.';
