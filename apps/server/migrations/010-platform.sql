CREATE FUNCTION get_current_company_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('app.company_id', true), '')::uuid;

-- Lowercase and without accents. The ICU collation makes the result independent of the database's locale.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f]', '', 'g') COLLATE "und-x-icu");

-- Company transactions switch to pg_database_owner, which does not own the tables and so is subject to the policy.
CREATE PROCEDURE enable_tenancy(table_name regclass, company_column text DEFAULT 'company_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
  -- The subquery is evaluated once per statement instead of once per row.
  EXECUTE format('CREATE POLICY tenancy ON %s USING (%I = (SELECT get_current_company_id()))', table_name, company_column);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO pg_database_owner', table_name);
END $$;

CREATE FUNCTION reject_modification() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'table % is append-only, received %', TG_TABLE_NAME, TG_OP;
END $$;

CREATE PROCEDURE enable_append_only(table_name regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON %s EXECUTE FUNCTION reject_modification()',
    table_name);
END $$;

CREATE FUNCTION set_change_xid() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END $$;

-- Phones fetch the rows whose change_xid is at least their cursor. A timestamp cursor would miss late commits.
CREATE PROCEDURE enable_change_tracking(table_name regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ADD change_xid xid8 NOT NULL DEFAULT pg_current_xact_id()', table_name);
  EXECUTE format('CREATE TRIGGER track_change BEFORE UPDATE ON %s FOR EACH ROW EXECUTE FUNCTION set_change_xid()', table_name);
END $$;

-- pg_database_owner has no access to the graphile_worker schema.
CREATE FUNCTION enqueue_job(job_name text, payload json, job_key text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog AS $$
BEGIN
  PERFORM graphile_worker.add_job(job_name, payload, job_key => job_key);
END $$;
REVOKE ALL ON FUNCTION enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enqueue_job TO pg_database_owner;
