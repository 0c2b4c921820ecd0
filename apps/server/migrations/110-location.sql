CREATE TABLE location_points (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  shift_id uuid NOT NULL,
  member_id uuid NOT NULL,
  recorded_at timestamptz NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision,
  PRIMARY KEY (shift_id, recorded_at, company_id),
  FOREIGN KEY (shift_id, company_id) REFERENCES shifts,
  FOREIGN KEY (member_id, company_id) REFERENCES members
);
CREATE INDEX ON location_points (company_id, recorded_at);
CALL enable_tenancy('location_points');
COMMENT ON TABLE location_points IS 'Not audited: coordinates must not outlive their retention period.';
