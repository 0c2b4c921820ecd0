/** The script at index N upgrades the phone's database from version N. A released script never changes. */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE commands (
    sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    userId TEXT NOT NULL,
    companyId TEXT NOT NULL,
    stream TEXT NOT NULL,
    content TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    failureCount INTEGER NOT NULL DEFAULT 0,
    serverErrorCount INTEGER NOT NULL DEFAULT 0,
    rejectionMessage TEXT
  );

  CREATE TABLE locationPoints (
    memberId TEXT NOT NULL,
    recordedAt TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (memberId, recordedAt)
  );

  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    generation INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    barcode TEXT,
    sku TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE INDEX products_search_text ON products (searchText);
  CREATE INDEX products_barcode ON products (barcode);
  CREATE INDEX products_sku ON products (sku);

  CREATE TABLE priceRules (
    id TEXT PRIMARY KEY,
    generation INTEGER NOT NULL,
    productId TEXT NOT NULL,
    scopeId TEXT NOT NULL,
    content TEXT NOT NULL
  );
  CREATE INDEX price_rules_product ON priceRules (productId, scopeId);

  CREATE TABLE customers (id TEXT PRIMARY KEY, generation INTEGER NOT NULL, searchText TEXT NOT NULL, content TEXT NOT NULL);
  CREATE INDEX customers_search_text ON customers (searchText);

  -- id is the warehouse's id followed by the product's.
  CREATE TABLE stockLevels (id TEXT PRIMARY KEY, generation INTEGER NOT NULL, qty REAL NOT NULL) WITHOUT ROWID;

  -- One INSERT into this view moves a sale from the queue into the stock levels, so a crash cannot leave it half done.
  CREATE VIEW postedSaleLines (commandId, stockLevelId, qty) AS SELECT NULL, NULL, NULL WHERE false;
  CREATE TRIGGER apply_posted_sale_line INSTEAD OF INSERT ON postedSaleLines BEGIN
    UPDATE stockLevels SET qty = round(qty - NEW.qty, 6) WHERE id = NEW.stockLevelId;
    DELETE FROM commands WHERE id = NEW.commandId;
  END;
  `,
];
