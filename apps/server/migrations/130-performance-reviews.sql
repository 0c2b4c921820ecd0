CREATE TABLE performance_reviews (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL,
  reviewer_id uuid NOT NULL,
  -- The member's branches when the review was written, for the audit log's branch filter.
  branch_ids uuid[] NOT NULL,
  score integer NOT NULL CHECK (score BETWEEN 1 AND 5),
  note text,
  date date NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (member_id, company_id) REFERENCES members,
  FOREIGN KEY (reviewer_id, company_id) REFERENCES members
);
CREATE INDEX ON performance_reviews (member_id, date, created_at, id);
CALL enable_tenancy('performance_reviews');
CALL enable_audit('performance_reviews', branch_columns => '{branch_ids}', omitted_columns => '{branch_ids}');
