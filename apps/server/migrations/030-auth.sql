-- These tables are not granted to pg_database_owner: only system transactions read them.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
COMMENT ON TABLE users IS 'Not audited: it belongs to no company.';

CREATE TABLE email_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON email_codes (email, id);
CREATE INDEX ON email_codes (created_at);
COMMENT ON TABLE email_codes IS 'Not audited: it belongs to no company.';

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  device_name text,
  created_at timestamptz NOT NULL,
  renewed_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
COMMENT ON TABLE sessions IS 'Not audited: it belongs to no company.';

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  name text NOT NULL,
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);
COMMENT ON TABLE passkeys IS 'Not audited: it belongs to no company.';

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- The user who is registering a passkey. Null for a sign-in.
  user_id uuid REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (expires_at);
COMMENT ON TABLE passkey_challenges IS 'Not audited: it belongs to no company.';
