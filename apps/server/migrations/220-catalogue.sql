CREATE TABLE products (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  -- Unique across companies, because a client can choose it and other tables' keys use it without company_id.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  sku text NOT NULL,
  name text NOT NULL,
  unit text NOT NULL,
  barcode text,
  base_price_minor bigint NOT NULL CHECK (base_price_minor >= 0),
  -- Default for purchases and for gains into empty stock. Stock is valued at its moving average.
  cost_minor bigint NOT NULL DEFAULT 0 CHECK (cost_minor >= 0),
  tax_rate_percent numeric(7, 4) NOT NULL DEFAULT 0,
  is_manufactured boolean NOT NULL DEFAULT false,
  archived boolean NOT NULL DEFAULT false,
  search_text text NOT NULL GENERATED ALWAYS AS (
    normalize_search_text(name || ' ' || sku || ' ' || coalesce(barcode, ''))) STORED,
  PRIMARY KEY (id, company_id),
  CONSTRAINT products_sku_unique UNIQUE (sku, company_id),
  CONSTRAINT products_barcode_unique UNIQUE (barcode, company_id)
);
CREATE INDEX ON products (company_id, search_text, id) INCLUDE (archived);
CALL enable_tenancy('products');
CALL enable_change_tracking('products');
CALL enable_audit('products');

CREATE TABLE bom_lines (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  product_id uuid NOT NULL,
  component_id uuid NOT NULL,
  qty numeric(15, 4) NOT NULL CHECK (qty > 0),
  PRIMARY KEY (product_id, component_id),
  FOREIGN KEY (product_id, company_id) REFERENCES products,
  FOREIGN KEY (component_id, company_id) REFERENCES products,
  CHECK (product_id <> component_id)
);
CALL enable_tenancy('bom_lines');
CALL enable_audit('bom_lines', id_column => 'product_id');

CREATE TABLE price_rules (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid NOT NULL,
  scope text NOT NULL CHECK (scope IN ('customer', 'agent')),
  -- Id of a contact or a member, by scope.
  scope_id uuid NOT NULL,
  price_minor bigint NOT NULL CHECK (price_minor >= 0),
  valid_from date NOT NULL,
  valid_to date CHECK (valid_to >= valid_from),
  deleted_at timestamptz,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (product_id, company_id) REFERENCES products
);
CREATE INDEX ON price_rules (product_id, scope_id);
CREATE INDEX ON price_rules (scope_id);
CREATE INDEX ON price_rules (company_id, sequence_number);
CALL enable_tenancy('price_rules');
CALL enable_change_tracking('price_rules');
CALL enable_audit('price_rules', omitted_columns => '{sequence_number}');
