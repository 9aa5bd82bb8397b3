PRAGMA auto_vacuum = 1;
PRAGMA user_version = 1;
BEGIN;
CREATE TABLE receivers (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    last_connected TEXT NOT NULL,
    is_preferred INTEGER NOT NULL,
    antenna_height_m REAL NOT NULL,
    datum_offset_json TEXT
  );
CREATE TABLE session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    portal_url TEXT NOT NULL,
    user_id TEXT NOT NULL,
    username TEXT NOT NULL,
    is_demo INTEGER NOT NULL
  );
CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );
INSERT INTO session VALUES (1, 'http://127.0.0.1:40059/portal', '9cae07a2e9ceea5b88602d99f1bb35f2', 'crew', 0);
INSERT INTO settings VALUES ('units', '"imperial"');
INSERT INTO settings VALUES ('cameraHeightM', '1.65');
INSERT INTO receivers VALUES ('receiver-1', 'Survey pole', '2027-01-08T07:36:10.378Z', 1, 1.8, '{"eastM":1.2,"northM":-0.4,"upM":0.3}');
COMMIT;
