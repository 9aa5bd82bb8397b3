// docs/offline.md describes these tables. Large columns come last, so reading the others skips them.
export const MAP_TABLES = `
  CREATE TABLE web_maps (
    id TEXT PRIMARY KEY,
    fetched_at TEXT NOT NULL,
    ref_json TEXT NOT NULL,
    edit_times_json TEXT NOT NULL,
    layers_json TEXT NOT NULL
  );

  CREATE TABLE layer_overrides (
    layer_id TEXT PRIMARY KEY,
    web_map_id TEXT NOT NULL,
    overrides_json TEXT NOT NULL
  );

  CREATE TABLE denied_items (id TEXT PRIMARY KEY);

  CREATE TABLE packages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    web_map_id TEXT NOT NULL,
    extent_json TEXT NOT NULL
  );

  CREATE TABLE package_copies (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    package_id INTEGER NOT NULL REFERENCES packages (id) ON DELETE CASCADE,
    is_complete INTEGER NOT NULL DEFAULT 0,
    manifest_json TEXT,
    thumbnail_uri TEXT,
    layers_json TEXT,
    UNIQUE (package_id, is_complete)
  );

  CREATE TABLE snapshots (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    web_map_id TEXT NOT NULL,
    layer_id TEXT NOT NULL,
    fetched_at TEXT NOT NULL,
    west INTEGER NOT NULL,
    south INTEGER NOT NULL,
    east INTEGER NOT NULL,
    north INTEGER NOT NULL,
    bounds_west INTEGER NOT NULL,
    bounds_south INTEGER NOT NULL,
    bounds_east INTEGER NOT NULL,
    bounds_north INTEGER NOT NULL,
    feature_count INTEGER NOT NULL DEFAULT 0,
    omitted_feature_count INTEGER NOT NULL DEFAULT 0,
    byte_count INTEGER NOT NULL DEFAULT 0,
    copy_id INTEGER REFERENCES package_copies (id) ON DELETE CASCADE,
    part_key TEXT,
    next_cursor TEXT
  );
  CREATE INDEX snapshots_by_layer ON snapshots (layer_id);
  CREATE INDEX snapshots_by_copy ON snapshots (copy_id);

  CREATE TABLE features (
    snapshot_id INTEGER NOT NULL,
    object_id INTEGER NOT NULL,
    segment INTEGER NOT NULL,
    tile_key INTEGER NOT NULL,
    west INTEGER NOT NULL,
    south INTEGER NOT NULL,
    east INTEGER NOT NULL,
    north INTEGER NOT NULL,
    feature_json TEXT NOT NULL,
    UNIQUE (snapshot_id, object_id)
  );
  CREATE INDEX features_by_tile_key
    ON features (snapshot_id, segment, tile_key, west, south, east, north);
`;

// A version 1 `part_key` ends with the layer's last edit date. No asset has moved between two parts
// with the same date, so the older one is verified through the newer one. Version 1 did not store
// the portal's count, so the number of records received takes its place.
export const MAP_TABLES_VERSION_2 = `
  ALTER TABLE snapshots ADD COLUMN verified_through_id INTEGER;
  ALTER TABLE snapshots ADD COLUMN portal_count INTEGER;
  ALTER TABLE package_copies ADD COLUMN has_count_changed INTEGER NOT NULL DEFAULT 0;

  UPDATE snapshots SET verified_through_id = (
    SELECT max(id) FROM snapshots AS other
    WHERE other.layer_id = snapshots.layer_id
      AND (other.id = snapshots.id OR other.part_key ->> 3 = snapshots.part_key ->> 3))
  WHERE copy_id IN (SELECT id FROM package_copies WHERE is_complete);

  UPDATE snapshots SET portal_count = feature_count + omitted_feature_count
  WHERE copy_id IS NOT NULL AND part_key ->> 3 IS NULL AND next_cursor IS NULL;

  CREATE TABLE excluded_layers (
    copy_id INTEGER NOT NULL REFERENCES package_copies (id) ON DELETE CASCADE,
    layer_id TEXT NOT NULL,
    PRIMARY KEY (copy_id, layer_id)
  );
`;
