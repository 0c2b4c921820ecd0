CREATE TABLE warehouses (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  branch_id uuid NOT NULL,
  name text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CALL enable_tenancy('warehouses');
CALL enable_audit('warehouses', branch_columns => '{branch_id}');

CREATE TABLE pos_units (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  branch_id uuid NOT NULL,
  warehouse_id uuid NOT NULL,
  name text NOT NULL,
  -- Start of each sale number, such as S1. It keeps numbers unique across the company.
  number_prefix text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches,
  FOREIGN KEY (warehouse_id, company_id) REFERENCES warehouses
);
CALL enable_tenancy('pos_units');
CALL enable_audit('pos_units', branch_columns => '{branch_id}');

-- An ended assignment keeps its row, so that the seller's queued sales are still accepted.
CREATE TABLE pos_assignments (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  pos_id uuid NOT NULL,
  member_id uuid NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (member_id, pos_id),
  FOREIGN KEY (pos_id, company_id) REFERENCES pos_units,
  FOREIGN KEY (member_id, company_id) REFERENCES members
);
CALL enable_tenancy('pos_assignments');
CALL enable_audit('pos_assignments', id_column => 'pos_id');

CREATE TABLE stock_levels (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  warehouse_id uuid NOT NULL,
  product_id uuid NOT NULL,
  qty numeric(15, 4) NOT NULL DEFAULT 0 CHECK (qty >= 0),
  value_minor bigint NOT NULL DEFAULT 0 CHECK (value_minor >= 0),
  PRIMARY KEY (warehouse_id, product_id),
  FOREIGN KEY (warehouse_id, company_id) REFERENCES warehouses,
  FOREIGN KEY (product_id, company_id) REFERENCES products,
  CHECK (qty > 0 OR value_minor = 0)
) WITH (fillfactor = 85);
CREATE INDEX ON stock_levels (product_id);
CALL enable_tenancy('stock_levels');
COMMENT ON TABLE stock_levels IS 'Not audited: derived from stock_movements.';
CALL enable_change_tracking('stock_levels');
