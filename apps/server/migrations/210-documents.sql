CREATE TABLE documents (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  -- Unique across companies, because a client can choose it and other tables' keys use it without company_id.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('contract', 'licence', 'other')),
  branch_id uuid,
  file_key uuid,
  sha256 text,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'sent', 'partially_signed', 'signed', 'declined', 'expired')),
  -- The last valid day.
  expires_at date,
  -- Null until the document is sent, which freezes it.
  sent_by uuid,
  -- The company, instead of a signer, declined to go on.
  is_withdrawn boolean NOT NULL DEFAULT false CHECK (NOT is_withdrawn OR status = 'declined'),
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (file_key, company_id) REFERENCES files,
  FOREIGN KEY (sent_by, company_id) REFERENCES members,
  CHECK ((file_key IS NULL) = (sha256 IS NULL)),
  CHECK (sent_by IS NULL OR file_key IS NOT NULL)
);
CREATE INDEX ON documents (company_id, sequence_number);
CREATE INDEX ON documents (company_id, expires_at, id);
CREATE INDEX ON documents (branch_id, sequence_number);
CREATE INDEX ON documents (file_key);
CALL enable_tenancy('documents');
CALL enable_audit('documents', branch_columns => '{branch_id}', omitted_columns => '{sequence_number}');

CREATE TABLE signatures (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  document_id uuid NOT NULL,
  -- The document's branch, for the audit log's filter.
  branch_id uuid,
  signer_index integer NOT NULL,
  signer_member_id uuid,
  contact_id uuid,
  -- Copied at sending, so that renaming the signer does not change the certificate.
  signer_name text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'signed', 'declined')),
  image_key uuid,
  signed_at timestamptz,
  decline_reason text,
  -- The member on whose phone a contact responded in person.
  witness_name text,
  PRIMARY KEY (id, company_id),
  UNIQUE (document_id, signer_index),
  UNIQUE (signer_member_id, document_id),
  UNIQUE (contact_id, document_id),
  FOREIGN KEY (document_id, company_id) REFERENCES documents,
  FOREIGN KEY (signer_member_id, company_id) REFERENCES members,
  FOREIGN KEY (contact_id, company_id) REFERENCES contacts,
  FOREIGN KEY (image_key, company_id) REFERENCES files,
  CHECK (num_nonnulls(signer_member_id, contact_id) = 1),
  CHECK ((status = 'signed') = (image_key IS NOT NULL AND signed_at IS NOT NULL)),
  CHECK ((status = 'declined') = (decline_reason IS NOT NULL))
);
CREATE INDEX ON signatures (image_key);
CALL enable_tenancy('signatures');
CALL enable_audit('signatures', id_column => 'document_id', branch_columns => '{branch_id}',
  omitted_columns => '{branch_id, signer_name}');

CREATE TABLE document_events (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id bigint GENERATED ALWAYS AS IDENTITY,
  document_id uuid NOT NULL,
  type text NOT NULL CHECK (
    type IN ('created', 'file_attached', 'sent', 'reminded', 'signed', 'declined', 'withdrawn', 'completed', 'expired')),
  -- Null for a job, and for a contact on the signing page.
  actor_id uuid,
  signature_id uuid,
  at timestamptz NOT NULL,
  PRIMARY KEY (document_id, id),
  FOREIGN KEY (document_id, company_id) REFERENCES documents ON DELETE CASCADE,
  FOREIGN KEY (actor_id, company_id) REFERENCES members,
  FOREIGN KEY (signature_id, company_id) REFERENCES signatures
);
CALL enable_tenancy('document_events');
COMMENT ON TABLE document_events IS 'Not audited: it is the status timeline, whose rows are never updated.';
