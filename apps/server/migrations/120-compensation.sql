CREATE TABLE comp_entries (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  request_hash bytea NOT NULL,
  member_id uuid NOT NULL,
  branch_id uuid,
  kind text NOT NULL CHECK (kind IN ('salary', 'commission', 'bonus', 'advance', 'payout', 'deduction')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  -- Positive if the entry raises what the company owes the member.
  signed_amount_minor bigint NOT NULL GENERATED ALWAYS AS (
    CASE WHEN kind IN ('salary', 'commission', 'bonus') THEN amount_minor ELSE -amount_minor END) STORED,
  method text CHECK (method IN ('cash', 'card', 'bank')),
  date date NOT NULL,
  status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'voided')),
  note text,
  void_date date,
  void_reason text,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (member_id, company_id) REFERENCES members,
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (created_by, company_id) REFERENCES members,
  CHECK ((kind IN ('advance', 'payout')) = (method IS NOT NULL)),
  CHECK ((status = 'voided') = (void_date IS NOT NULL))
);
CREATE INDEX ON comp_entries (member_id, date, sequence_number);
CREATE INDEX ON comp_entries (company_id, date);
CALL enable_tenancy('comp_entries');
CALL enable_audit('comp_entries', branch_columns => '{branch_id}',
  omitted_columns => '{sequence_number, signed_amount_minor}');
