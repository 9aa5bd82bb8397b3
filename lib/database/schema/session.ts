export const SESSION_TABLES = `
  CREATE TABLE session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    portal_url TEXT NOT NULL,
    user_id TEXT NOT NULL,
    username TEXT NOT NULL,
    is_demo INTEGER NOT NULL
  );
`;

export const SETTINGS_TABLES = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );
`;
