CREATE TABLE accounts (
  company_id uuid NOT NULL DEFAULT get_current_company_id() REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  code text NOT NULL,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('asset', 'liability', 'equity', 'income', 'expense')),
  system_key text CHECK (system_key IN (
    'cash', 'card_clearing', 'bank', 'receivable', 'inventory', 'input_tax', 'inter_branch', 'payable', 'output_tax',
    'staff_payable', 'opening_equity', 'sales', 'sales_returns', 'cogs', 'cost_variance', 'stock_adjustments',
    'write_offs', 'wages')),
  archived boolean NOT NULL DEFAULT false,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(code || ' ' || name)) STORED,
  PRIMARY KEY (id, company_id),
  CONSTRAINT accounts_code_unique UNIQUE (code, company_id),
  UNIQUE (system_key, company_id)
);
CALL enable_tenancy('accounts');
CALL enable_audit('accounts');

CREATE TABLE journal_entries (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  date date NOT NULL,
  branch_id uuid,
  source_type text NOT NULL CHECK (source_type IN (
    'sale', 'purchase', 'transfer', 'adjustment', 'manufacture', 'sale_return', 'purchase_return', 'payment',
    'balance_adjustment', 'compensation', 'opening', 'manual')),
  -- A manual or opening entry is its own source, and its reversal is the void event of that source.
  source_id uuid NOT NULL,
  event text NOT NULL CHECK (event IN ('post', 'void')),
  memo text NOT NULL,
  -- Set only for a manual entry.
  request_hash bytea,
  search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(memo)) STORED,
  PRIMARY KEY (id, company_id),
  UNIQUE NULLS NOT DISTINCT (source_id, source_type, event, branch_id, company_id),
  FOREIGN KEY (branch_id, company_id) REFERENCES branches
);
CREATE INDEX ON journal_entries (company_id, date, sequence_number);
CREATE INDEX ON journal_entries (company_id, date, sequence_number) WHERE source_type <> 'sale';
CREATE INDEX ON journal_entries (company_id, source_type, date, sequence_number) WHERE source_type <> 'sale';
CREATE INDEX ON journal_entries (company_id, date, sequence_number) WHERE event = 'void';
CREATE INDEX ON journal_entries (memo) WHERE source_type NOT IN ('sale', 'manual');
CALL enable_tenancy('journal_entries');
CALL enable_append_only('journal_entries');
CALL enable_audit('journal_entries', branch_columns => '{branch_id}', omitted_columns => '{sequence_number}');

-- date, branch_id and source_type repeat the entry's values, so that an account's ledger needs no join.
CREATE TABLE journal_lines (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  id bigint GENERATED ALWAYS AS IDENTITY,
  entry_id uuid NOT NULL,
  account_id uuid NOT NULL,
  debit_minor bigint NOT NULL,
  credit_minor bigint NOT NULL,
  date date NOT NULL,
  branch_id uuid,
  source_type text NOT NULL,
  PRIMARY KEY (entry_id, id),
  FOREIGN KEY (entry_id, company_id) REFERENCES journal_entries,
  FOREIGN KEY (account_id, company_id) REFERENCES accounts,
  CHECK (least(debit_minor, credit_minor) = 0 AND greatest(debit_minor, credit_minor) > 0)
);
CREATE INDEX ON journal_lines (account_id, date, id);
CREATE INDEX ON journal_lines (account_id, source_type, date, id) WHERE source_type <> 'sale';
CALL enable_tenancy('journal_lines');
COMMENT ON TABLE journal_lines IS 'Not audited: immutable, and shown with their entry.';
CALL enable_append_only('journal_lines');

-- Rollup of journal_lines. Posting appends rows and a job merges those with equal keys, so always read with sum().
CREATE TABLE account_daily_totals (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  account_id uuid NOT NULL,
  debit_minor bigint NOT NULL,
  credit_minor bigint NOT NULL,
  date date NOT NULL,
  is_merged boolean NOT NULL DEFAULT false,
  branch_id uuid,
  source_type text NOT NULL
);
CREATE INDEX ON account_daily_totals (company_id, account_id, is_merged);
CALL enable_tenancy('account_daily_totals');
COMMENT ON TABLE account_daily_totals IS 'Not audited: derived from journal_lines.';

-- The sum of each account's merged rows in account_daily_totals. Its balance is this plus its unmerged rows.
CREATE TABLE account_merged_balances (
  company_id uuid NOT NULL DEFAULT get_current_company_id(),
  account_id uuid NOT NULL,
  balance_minor numeric NOT NULL,
  PRIMARY KEY (company_id, account_id)
);
CALL enable_tenancy('account_merged_balances');
COMMENT ON TABLE account_merged_balances IS 'Not audited: derived from account_daily_totals.';

CREATE FUNCTION process_journal_lines() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  unbalanced_entry_id uuid;
BEGIN
  SELECT entry_id INTO unbalanced_entry_id FROM new_lines GROUP BY entry_id HAVING sum(debit_minor - credit_minor) <> 0;
  IF FOUND THEN
    RAISE check_violation USING MESSAGE = format('debits and credits of journal entry %s differ', unbalanced_entry_id);
  END IF;
  INSERT INTO account_daily_totals (company_id, account_id, branch_id, date, source_type, debit_minor, credit_minor)
  SELECT company_id, account_id, branch_id, date, source_type, sum(debit_minor), sum(credit_minor)
  FROM new_lines
  GROUP BY company_id, account_id, branch_id, date, source_type;
  RETURN NULL;
END $$;

-- Each statement must balance per entry, so an entry's lines are inserted together.
CREATE TRIGGER process_lines AFTER INSERT ON journal_lines REFERENCING NEW TABLE AS new_lines
EXECUTE FUNCTION process_journal_lines();

CREATE FUNCTION require_journal_lines() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM journal_lines WHERE entry_id = NEW.id) THEN
    RAISE check_violation USING MESSAGE = format('journal entry %s has no lines', NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER require_lines AFTER INSERT ON journal_entries DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW EXECUTE FUNCTION require_journal_lines();
