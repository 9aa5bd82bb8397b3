export const RECEIVER_TABLES = `
  CREATE TABLE receivers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    last_connected TEXT NOT NULL,
    is_preferred INTEGER NOT NULL,
    antenna_height_m REAL NOT NULL,
    datum_offset_json TEXT
  );
`;

export const ALIGNMENT_TABLES = `
  CREATE TABLE alignment_offsets (
    web_map_id TEXT PRIMARY KEY,
    east_m REAL NOT NULL,
    north_m REAL NOT NULL,
    up_m REAL NOT NULL,
    rotation_deg REAL NOT NULL,
    saved_at TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    source_key TEXT NOT NULL
  );
`;
