CREATE TABLE audit_events (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- Null for a change made by a scheduled job.
  actor_id uuid,
  -- Name of the changed table.
  entity text NOT NULL,
  -- Id of the record whose history shows the event: the parent's id for a child row.
  entity_id uuid NOT NULL,
  action text NOT NULL CHECK (action IN ('create', 'update', 'delete')),
  -- An update stores only the changed columns, and for a child row also the references that identify it.
  before jsonb,
  after jsonb,
  branch_ids uuid[] NOT NULL,
  -- The only element of branch_ids, or company_id if it has several. Row-level security prevents an array index scan.
  branch_key uuid GENERATED ALWAYS AS (CASE WHEN cardinality(branch_ids) > 1 THEN company_id ELSE branch_ids[1] END) STORED,
  at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (company_id, at, id)
);
CREATE INDEX ON audit_events (entity_id);
CREATE INDEX ON audit_events (actor_id, at);
CREATE INDEX ON audit_events (branch_key, at);
-- The events that sales write are frequent enough to be found through the primary key.
CREATE INDEX ON audit_events (company_id, entity, at, id) WHERE entity NOT IN ('stock_docs', 'payments', 'journal_entries');
CALL enable_tenancy('audit_events');
COMMENT ON TABLE audit_events IS 'Not audited: it is the audit log.';
CALL enable_append_only('audit_events');

CREATE FUNCTION write_audit_event() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  id_column text := TG_ARGV[0];
  branch_columns text[] := TG_ARGV[1];
  omitted_columns text[] := TG_ARGV[2];
  current_row jsonb := to_jsonb(coalesce(NEW, OLD));
  before_values jsonb;
  after_values jsonb;
  reference_values jsonb;
  branch_column text;
  branch_ids uuid[] := '{}';
BEGIN
  IF TG_OP = 'INSERT' THEN
    after_values := jsonb_strip_nulls(current_row - omitted_columns);
  ELSIF TG_OP = 'DELETE' THEN
    before_values := jsonb_strip_nulls(current_row - omitted_columns);
  ELSE
    SELECT jsonb_object_agg(key, value), jsonb_object_agg(key, current_row -> key)
    INTO before_values, after_values
    FROM jsonb_each(to_jsonb(OLD) - omitted_columns)
    WHERE value <> current_row -> key;
    IF after_values IS NULL THEN
      RETURN NULL;
    END IF;

    IF id_column <> 'id' THEN
      SELECT coalesce(jsonb_object_agg(key, value), '{}') INTO reference_values
      FROM jsonb_each(current_row - omitted_columns)
      WHERE key LIKE '%\_id';
      before_values := reference_values || before_values;
      after_values := reference_values || after_values;
    END IF;
  END IF;

  FOREACH branch_column IN ARRAY branch_columns LOOP
    IF jsonb_typeof(current_row -> branch_column) = 'array' THEN
      branch_ids := branch_ids || ARRAY(SELECT jsonb_array_elements_text(current_row -> branch_column)::uuid);
    ELSIF current_row ->> branch_column IS NOT NULL THEN
      branch_ids := branch_ids || (current_row ->> branch_column)::uuid;
    END IF;
    -- A move also belongs to the previous branches. The lax path matches a single value and an array's elements.
    IF TG_OP = 'UPDATE' AND before_values ->> branch_column IS NOT NULL THEN
      branch_ids := branch_ids || ARRAY(SELECT (jsonb_path_query(before_values -> branch_column, '$[*]') #>> '{}')::uuid);
    END IF;
  END LOOP;

  INSERT INTO audit_events (company_id, actor_id, entity, entity_id, action, before, after, branch_ids)
  VALUES (
    coalesce(current_row ->> 'company_id', current_row ->> 'id')::uuid,
    nullif(current_setting('app.actor_id', true), '')::uuid,
    TG_TABLE_NAME,
    (current_row ->> id_column)::uuid,
    CASE TG_OP WHEN 'INSERT' THEN 'create' ELSE lower(TG_OP) END,
    before_values,
    after_values,
    branch_ids);
  RETURN NULL;
END $$;

CREATE PROCEDURE enable_audit(
  table_name regclass,
  branch_columns text[] DEFAULT '{}',
  omitted_columns text[] DEFAULT '{}',
  id_column text DEFAULT 'id',
  operations text DEFAULT 'INSERT OR UPDATE OR DELETE')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER audit AFTER %s ON %s FOR EACH ROW EXECUTE FUNCTION write_audit_event(%L, %L, %L)',
    operations, table_name, id_column, branch_columns,
    omitted_columns || id_column || '{id,company_id,created_at,search_text,change_xid,request_hash}');
END $$;

-- Returns whether a current or deleted record of any audited table has client_id. Requests with the same id wait here
-- for each other, and the query takes its snapshot after the wait.
CREATE FUNCTION lock_client_id(client_id uuid) RETURNS boolean
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(concat(get_current_company_id(), client_id), 0));
  RETURN EXISTS (SELECT FROM audit_events WHERE entity_id = client_id);
END $$;
