CREATE TABLE stock_docs (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  request_hash bytea NOT NULL,
  type text NOT NULL CHECK (type IN (
    'sale', 'purchase', 'transfer', 'adjustment', 'manufacture', 'sale_return', 'purchase_return')),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'posted', 'voided')),
  number text COLLATE "C",
  date date NOT NULL,
  occurred_at timestamptz NOT NULL,
  -- For a transfer, branch_id is the source and to_branch_id the target.
  branch_id uuid NOT NULL,
  to_branch_id uuid,
  pos_id uuid,
  from_warehouse_id uuid,
  to_warehouse_id uuid,
  contact_id uuid,
  agent_id uuid,
  -- The sale or purchase that a return belongs to.
  original_doc_id uuid,
  is_opening boolean NOT NULL DEFAULT false,
  is_offline boolean NOT NULL DEFAULT false,
  prices_include_tax boolean NOT NULL DEFAULT false,
  net_minor bigint NOT NULL,
  tax_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  -- Value of the stock that posting issued or, if it issued none, received.
  cost_minor bigint NOT NULL DEFAULT 0,
  note text,
  review_reasons text[] NOT NULL DEFAULT '{}' CHECK (review_reasons <@ ARRAY[
    'insufficient_stock', 'price_differs', 'tax_differs', 'discount_exceeded', 'credit_limit_exceeded', 'wrong_clock',
    'period_locked', 'pos_inactive', 'pos_unassigned', 'product_archived', 'customer_archived', 'branch_changed']),
  needs_review boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL,
  posted_at timestamptz,
  void_date date,
  void_reason text,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (to_branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (pos_id, company_id) REFERENCES pos_units,
  FOREIGN KEY (from_warehouse_id, company_id) REFERENCES warehouses,
  FOREIGN KEY (to_warehouse_id, company_id) REFERENCES warehouses,
  FOREIGN KEY (contact_id, company_id) REFERENCES contacts,
  FOREIGN KEY (agent_id, company_id) REFERENCES members,
  FOREIGN KEY (created_by, company_id) REFERENCES members,
  FOREIGN KEY (original_doc_id, company_id) REFERENCES stock_docs,
  CHECK (total_minor = net_minor + tax_minor),
  CHECK ((posted_at IS NULL) = (number IS NULL)),
  CHECK ((status = 'voided') = (void_date IS NOT NULL))
);
CREATE INDEX ON stock_docs (company_id, date, occurred_at, id);
CREATE INDEX ON stock_docs (company_id, type, date, occurred_at, id) WHERE type <> 'sale';
CREATE INDEX ON stock_docs (company_id, date, occurred_at, id) WHERE contact_id IS NOT NULL;
CREATE INDEX ON stock_docs (company_id, date, occurred_at, id) WHERE needs_review;
CREATE INDEX ON stock_docs (company_id, date, occurred_at, id) WHERE status <> 'posted';
CREATE INDEX ON stock_docs (pos_id, date, occurred_at, id) WHERE pos_id IS NOT NULL;
-- The included columns give a contact's balance without reading the table.
CREATE INDEX ON stock_docs (contact_id, date, occurred_at, id)
  INCLUDE (company_id, branch_id, type, total_minor, posted_at, void_date) WHERE contact_id IS NOT NULL;
CREATE INDEX ON stock_docs (agent_id, date, occurred_at, id) WHERE agent_id IS NOT NULL;
CREATE INDEX ON stock_docs (original_doc_id) WHERE original_doc_id IS NOT NULL;
CREATE INDEX ON stock_docs (company_id, void_date) WHERE void_date IS NOT NULL;
CREATE UNIQUE INDEX ON stock_docs (number, company_id) WHERE number IS NOT NULL;
CALL enable_tenancy('stock_docs');
CALL enable_audit('stock_docs', branch_columns => '{branch_id,to_branch_id}');

CREATE TABLE stock_doc_lines (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  doc_id uuid NOT NULL,
  line_index integer NOT NULL,
  product_id uuid NOT NULL,
  -- Negative only for a loss in an adjustment.
  qty numeric(15, 4) NOT NULL CHECK (qty <> 0),
  unit_price_minor bigint CHECK (unit_price_minor >= 0),
  price_source text CHECK (price_source IN ('customer', 'agent', 'base', 'manual')),
  discount_percent numeric(7, 4) NOT NULL DEFAULT 0,
  tax_rate_percent numeric(7, 4) NOT NULL DEFAULT 0,
  net_minor bigint NOT NULL,
  tax_minor bigint NOT NULL,
  total_minor bigint NOT NULL,
  reason text,
  -- The line of stock_docs.original_doc_id that a return line reverses.
  original_line_id uuid,
  is_added_by_edit boolean NOT NULL DEFAULT false,
  PRIMARY KEY (doc_id, id),
  FOREIGN KEY (doc_id, company_id) REFERENCES stock_docs,
  FOREIGN KEY (product_id, company_id) REFERENCES products
);
CALL enable_tenancy('stock_doc_lines');
-- The document's own event records the creation of its initial lines.
CALL enable_audit(
  'stock_doc_lines', id_column => 'doc_id', omitted_columns => '{is_added_by_edit}', operations => 'UPDATE OR DELETE');
CREATE TRIGGER audit_added_line AFTER INSERT ON stock_doc_lines FOR EACH ROW WHEN (NEW.is_added_by_edit)
EXECUTE FUNCTION write_audit_event('doc_id', '{}', '{id,doc_id,company_id,is_added_by_edit}');

-- qty and value_minor are signed. The cost of a line is the value of its movements.
CREATE TABLE stock_movements (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id bigint GENERATED ALWAYS AS IDENTITY,
  doc_id uuid NOT NULL,
  line_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  product_id uuid NOT NULL,
  value_minor bigint NOT NULL,
  date date NOT NULL,
  event text NOT NULL CHECK (event IN ('post', 'void')),
  qty numeric(15, 4) NOT NULL,
  PRIMARY KEY (doc_id, id),
  FOREIGN KEY (doc_id, company_id) REFERENCES stock_docs,
  FOREIGN KEY (warehouse_id, product_id) REFERENCES stock_levels
);
CREATE INDEX ON stock_movements (product_id, id);
CALL enable_tenancy('stock_movements');
COMMENT ON TABLE stock_movements IS 'Not audited: immutable, and written by an audited document.';
CALL enable_append_only('stock_movements');
