CREATE TABLE shifts (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  member_id uuid NOT NULL,
  branch_id uuid,
  -- Business date of clock_in.
  date date NOT NULL,
  clock_in timestamptz NOT NULL,
  clock_out timestamptz CHECK (clock_out >= clock_in),
  duration_minutes integer GENERATED ALWAYS AS (round(extract(epoch FROM clock_out - clock_in) / 60)) STORED,
  -- Location coverage is covered_interval_count / interval_count, in 5-minute intervals.
  interval_count integer GENERATED ALWAYS AS (ceil(extract(epoch FROM clock_out - clock_in) / 300)) STORED,
  -- covered_interval_count and distance_m are derived from location_points, and outlive them.
  covered_interval_count integer NOT NULL DEFAULT 0,
  distance_m bigint NOT NULL DEFAULT 0,
  in_lat double precision,
  in_lng double precision,
  out_lat double precision,
  out_lng double precision,
  -- Set by the retention job. The shift then takes no coordinates, and its coverage is final.
  is_location_expired boolean NOT NULL DEFAULT false,
  flag_reasons text[] NOT NULL DEFAULT '{}' CHECK (flag_reasons <@ ARRAY[
    'no_location', 'open_too_long', 'corrected', 'mock_location', 'wrong_clock', 'member_left']),
  flagged boolean NOT NULL GENERATED ALWAYS AS (cardinality(flag_reasons) > 0) STORED,
  correction_reason text,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (member_id, company_id) REFERENCES members,
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CREATE UNIQUE INDEX shifts_one_open_per_member ON shifts (company_id, member_id) WHERE clock_out IS NULL;
CREATE INDEX ON shifts (company_id, date, clock_in, id);
CREATE INDEX ON shifts (company_id, date, clock_in, id) WHERE flagged;
CREATE INDEX ON shifts (member_id, date, clock_in, id);
CREATE INDEX ON shifts (branch_id, date);
CREATE INDEX ON shifts (company_id, clock_in) WHERE NOT is_location_expired;
CALL enable_tenancy('shifts');
CALL enable_audit('shifts', branch_columns => '{branch_id}', omitted_columns => '{in_lat, in_lng, out_lat, out_lng,
  is_location_expired, duration_minutes, interval_count, covered_interval_count, distance_m, flagged}');
