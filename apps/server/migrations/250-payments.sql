CREATE TABLE payments (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Null for a payment that was created together with its document.
  request_hash bytea,
  branch_id uuid NOT NULL,
  doc_id uuid,
  -- The POS where a separate payment was collected. A payment created with its document has that document's POS.
  pos_id uuid,
  -- Null for a sale without a customer. contact_type selects Receivable or Payable in either case.
  contact_id uuid,
  contact_type text NOT NULL CHECK (contact_type IN ('customer', 'supplier')),
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'bank')),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  date date NOT NULL,
  -- True if posting a sale created the payment, whose amount is then in the sale's journal entry.
  is_part_of_sale boolean NOT NULL DEFAULT false,
  status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'voided')),
  note text,
  void_date date,
  void_reason text,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (doc_id, company_id) REFERENCES stock_docs,
  FOREIGN KEY (pos_id, company_id) REFERENCES pos_units,
  FOREIGN KEY (contact_id, company_id) REFERENCES contacts,
  FOREIGN KEY (created_by, company_id) REFERENCES members,
  CHECK ((status = 'voided') = (void_date IS NOT NULL))
);
CREATE INDEX ON payments (company_id, date, created_at, id);
CREATE INDEX ON payments (company_id, date, created_at, id) WHERE direction = 'out';
CREATE INDEX ON payments (company_id, date, created_at, id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON payments (created_by, date);
CREATE INDEX ON payments (doc_id) WHERE doc_id IS NOT NULL;
CREATE INDEX ON payments (contact_id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON payments (company_id, void_date) WHERE void_date IS NOT NULL;
CALL enable_tenancy('payments');
CALL enable_audit('payments', branch_columns => '{branch_id}');

CREATE TABLE balance_adjustments (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  branch_id uuid NOT NULL,
  contact_id uuid NOT NULL,
  contact_type text NOT NULL CHECK (contact_type IN ('customer', 'supplier')),
  kind text NOT NULL CHECK (kind IN ('opening', 'write_off')),
  -- An opening amount raises the contact's balance, and a write-off lowers it. A negative amount does the opposite.
  amount_minor bigint NOT NULL CHECK (amount_minor <> 0),
  date date NOT NULL,
  status text NOT NULL DEFAULT 'posted' CHECK (status IN ('posted', 'voided')),
  note text,
  void_date date,
  void_reason text,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (contact_id, company_id) REFERENCES contacts,
  FOREIGN KEY (created_by, company_id) REFERENCES members,
  CHECK ((status = 'voided') = (void_date IS NOT NULL))
);
CREATE INDEX ON balance_adjustments (contact_id);
CALL enable_tenancy('balance_adjustments');
CALL enable_audit('balance_adjustments', branch_columns => '{branch_id}');

-- Every record that changes a contact's balance. amount_minor is positive when it raises what a customer owes or what
-- a supplier is owed. A row counts from date and, if it is voided, is reversed on void_date. linked_doc_id is the
-- original of a return, or the document of a payment.
CREATE VIEW contact_transactions WITH (security_invoker) AS
SELECT id AS source_id, type AS source_type, contact_id, branch_id, date, void_date,
  CASE WHEN type IN ('sale', 'sale_return') THEN 'customer' ELSE 'supplier' END AS contact_type,
  CASE WHEN type IN ('sale', 'purchase') THEN total_minor ELSE -total_minor END AS amount_minor,
  type AS kind, number, original_doc_id AS linked_doc_id, note, occurred_at
FROM stock_docs
WHERE posted_at IS NOT NULL AND type IN ('sale', 'sale_return', 'purchase', 'purchase_return')
UNION ALL
SELECT id, 'payment', contact_id, branch_id, date, void_date, contact_type,
  CASE WHEN (contact_type = 'customer') = (direction = 'in') THEN -amount_minor ELSE amount_minor END,
  CASE WHEN (contact_type = 'customer') = (direction = 'in') THEN 'payment' ELSE 'refund' END,
  NULL::text COLLATE "C", doc_id, note, created_at
FROM payments
UNION ALL
SELECT id, 'balance_adjustment', contact_id, branch_id, date, void_date, contact_type,
  CASE kind WHEN 'opening' THEN amount_minor ELSE -amount_minor END,
  kind, NULL::text COLLATE "C", NULL::uuid, note, created_at
FROM balance_adjustments;
GRANT SELECT ON contact_transactions TO pg_database_owner;
