export const REPORT_TABLES = `
  CREATE TABLE reports (
    id TEXT PRIMARY KEY,
    fields_json TEXT NOT NULL,
    -- Reserved at creation. The file is written by each send that attaches GIS data.
    gis_file_name TEXT NOT NULL UNIQUE,
    created_at TEXT NOT NULL,
    sent_at TEXT,
    -- Orders reports by their last change without depending on the clock.
    edit_sequence INTEGER NOT NULL UNIQUE
  );

  CREATE TABLE report_items (
    sequence INTEGER PRIMARY KEY,
    report_id TEXT NOT NULL REFERENCES reports (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    file_name TEXT UNIQUE,
    byte_count INTEGER NOT NULL,
    item_json TEXT NOT NULL,
    UNIQUE (report_id, kind, item_id)
  );

  CREATE TABLE recent_recipients (
    sequence INTEGER PRIMARY KEY,
    address TEXT NOT NULL UNIQUE COLLATE NOCASE
  );
`;
