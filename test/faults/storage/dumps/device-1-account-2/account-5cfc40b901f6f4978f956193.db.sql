PRAGMA auto_vacuum = 1;
PRAGMA user_version = 2;
BEGIN;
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
CREATE TABLE denied_items (id TEXT PRIMARY KEY);
CREATE TABLE excluded_layers (
    copy_id INTEGER NOT NULL REFERENCES package_copies (id) ON DELETE CASCADE,
    layer_id TEXT NOT NULL,
    PRIMARY KEY (copy_id, layer_id)
  );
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
CREATE TABLE layer_overrides (
    layer_id TEXT PRIMARY KEY,
    web_map_id TEXT NOT NULL,
    overrides_json TEXT NOT NULL
  );
CREATE TABLE package_copies (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    package_id INTEGER NOT NULL REFERENCES packages (id) ON DELETE CASCADE,
    is_complete INTEGER NOT NULL DEFAULT 0,
    manifest_json TEXT,
    thumbnail_uri TEXT,
    layers_json TEXT, has_count_changed INTEGER NOT NULL DEFAULT 0,
    UNIQUE (package_id, is_complete)
  );
CREATE TABLE packages (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    web_map_id TEXT NOT NULL,
    extent_json TEXT NOT NULL
  );
CREATE TABLE recent_recipients (
    sequence INTEGER PRIMARY KEY,
    address TEXT NOT NULL UNIQUE COLLATE NOCASE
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
  , verified_through_id INTEGER, portal_count INTEGER);
CREATE TABLE web_maps (
    id TEXT PRIMARY KEY,
    fetched_at TEXT NOT NULL,
    ref_json TEXT NOT NULL,
    edit_times_json TEXT NOT NULL,
    layers_json TEXT NOT NULL
  );
CREATE INDEX features_by_tile_key
    ON features (snapshot_id, segment, tile_key, west, south, east, north);
CREATE INDEX snapshots_by_copy ON snapshots (copy_id);
CREATE INDEX snapshots_by_layer ON snapshots (layer_id);
INSERT INTO web_maps VALUES ('7e1249fb55877bdce644c0805bdee614', '2027-01-08T07:36:11.669Z', '{"id":"7e1249fb55877bdce644c0805bdee614","title":"Sample site","thumbnailUrl":"/maps/7e1249fb55877bdce644c0805bdee614/thumbnail","modified":"2026-09-01T12:00:00.000Z","extent":{"xmin":-119.49598608460258,"ymin":49.88755046845065,"xmax":-119.49593042230208,"ymax":49.88844953150596}}', '{"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA":null,"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ":null}', '[{"id":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA","webMapId":"7e1249fb55877bdce644c0805bdee614","name":"Mains","groupNames":[],"status":"available","statusReason":null,"geometryType":"polyline","renderer":{"type":"simple","isSimplified":false,"visualVariables":[],"symbol":{"color":[30,136,255,255],"sizePx":3,"outlineColor":null,"outlineWidthPx":0,"dashStyle":"solid","shape":"circle","imageUri":null},"label":""},"visible":true,"opacity":1,"depthOffsetM":null,"fields":[{"name":"OBJECTID","alias":"OBJECTID","type":"id","codedValues":null},{"name":"ASSET","alias":"ASSET","type":"string","codedValues":null},{"name":"DEPTH","alias":"DEPTH","type":"double","codedValues":null}],"displayField":null,"subtypeField":null,"subtypes":[],"popup":null,"hasZ":true,"zMode":null,"zUnit":"m","lastEditedAt":null},{"id":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ","webMapId":"7e1249fb55877bdce644c0805bdee614","name":"Meters","groupNames":[],"status":"available","statusReason":null,"geometryType":"point","renderer":{"type":"simple","isSimplified":false,"visualVariables":[],"symbol":{"color":[34,177,76,255],"sizePx":10,"outlineColor":null,"outlineWidthPx":0,"dashStyle":"solid","shape":"circle","imageUri":null},"label":""},"visible":true,"opacity":1,"depthOffsetM":null,"fields":[{"name":"OBJECTID","alias":"OBJECTID","type":"id","codedValues":null}],"displayField":null,"subtypeField":null,"subtypes":[],"popup":null,"hasZ":false,"zMode":null,"zUnit":"m","lastEditedAt":null}]');
INSERT INTO layer_overrides VALUES ('7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA', '7e1249fb55877bdce644c0805bdee614', '{"opacity":0.4,"depthField":{"name":"DEPTH","unit":"m"}}');
INSERT INTO denied_items VALUES ('7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ');
INSERT INTO packages VALUES (1, '7e1249fb55877bdce644c0805bdee614', '{"xmin":-119.50295776329727,"ymin":49.88350468301401,"xmax":-119.48904223670269,"ymax":49.892495313482094}');
INSERT INTO package_copies VALUES (1, 1, 1, '{"byteCount":1165,"featureCount":4,"createdAt":"2027-01-08T07:36:10.961Z","version":{"modified":"2026-09-01T12:00:00.000Z","editTimes":{"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA":null,"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ":null}},"deniedLayerNames":[],"unavailableLayerNames":[]}', 'data:image/png;base64,iVBORw0KGgo=', '[{"id":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA","webMapId":"7e1249fb55877bdce644c0805bdee614","name":"Mains","groupNames":[],"status":"available","statusReason":null,"geometryType":"polyline","renderer":{"type":"simple","isSimplified":false,"visualVariables":[],"symbol":{"color":[30,136,255,255],"sizePx":3,"outlineColor":null,"outlineWidthPx":0,"dashStyle":"solid","shape":"circle","imageUri":null},"label":""},"visible":true,"opacity":1,"depthOffsetM":null,"fields":[{"name":"OBJECTID","alias":"OBJECTID","type":"id","codedValues":null},{"name":"ASSET","alias":"ASSET","type":"string","codedValues":null},{"name":"DEPTH","alias":"DEPTH","type":"double","codedValues":null}],"displayField":null,"subtypeField":null,"subtypes":[],"popup":null,"hasZ":true,"zMode":null,"zUnit":"m","lastEditedAt":null},{"id":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ","webMapId":"7e1249fb55877bdce644c0805bdee614","name":"Meters","groupNames":[],"status":"available","statusReason":null,"geometryType":"point","renderer":{"type":"simple","isSimplified":false,"visualVariables":[],"symbol":{"color":[34,177,76,255],"sizePx":10,"outlineColor":null,"outlineWidthPx":0,"dashStyle":"solid","shape":"circle","imageUri":null},"label":""},"visible":true,"opacity":1,"depthOffsetM":null,"fields":[{"name":"OBJECTID","alias":"OBJECTID","type":"id","codedValues":null}],"displayField":null,"subtypeField":null,"subtypes":[],"popup":null,"hasZ":false,"zMode":null,"zUnit":"m","lastEditedAt":null}]', 0);
INSERT INTO package_copies VALUES (2, 1, 0, NULL, NULL, NULL, 0);
INSERT INTO snapshots VALUES (1, '7e1249fb55877bdce644c0805bdee614', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA', '2027-01-08T07:36:10.961Z', 61948, 143240, 61963, 143249, 61948, 143240, 61963, 143249, 3, 0, 937, 1, '["7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA",61948,"2026-09-01T12:00:00.000Z",null]', NULL, 1, 3);
INSERT INTO snapshots VALUES (2, '7e1249fb55877bdce644c0805bdee614', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ', '2027-01-08T07:36:11.085Z', 61948, 143240, 61963, 143249, 61948, 143240, 61963, 143249, 1, 0, 228, 1, '["7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ",61948,"2026-09-01T12:00:00.000Z",null]', NULL, 2, 1);
INSERT INTO snapshots VALUES (3, '7e1249fb55877bdce644c0805bdee614', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ', '2027-01-08T07:36:11.142Z', 61952, 143243, 61959, 143247, 61952, 143243, 61959, 143247, 1, 0, 228, NULL, NULL, NULL, NULL, NULL);
INSERT INTO snapshots VALUES (5, '7e1249fb55877bdce644c0805bdee614', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA', '2027-01-08T07:36:11.451Z', 61948, 143240, 61963, 143249, 61948, 143240, 61963, 143249, 2, 0, 625, 2, '["7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA",61948,"2026-09-01T12:00:00.000Z",null]', 'eyJwYWdlSW5kZXgiOjEsInBvc2l0aW9uIjp7Im1vZGUiOiJvZmZzZXQiLCJvZmZzZXQiOjEsImxhc3RPYmplY3RJZCI6Mn19', NULL, 3);
INSERT INTO snapshots VALUES (6, '7e1249fb55877bdce644c0805bdee614', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA', '2027-01-08T07:36:11.581Z', 61952, 143243, 61959, 143247, 61952, 143243, 61959, 143247, 3, 0, 936, NULL, NULL, NULL, NULL, NULL);
INSERT INTO features VALUES (1, 1, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":1,"geometry":{"type":"LineString","coordinates":[[-119.49598608460258,49.887550468457334,-1.5],[-119.49598608434411,49.88844953150596,-1.5]]},"attributes":{"OBJECTID":1,"ASSET":"WM-1","DEPTH":1.5}}');
INSERT INTO features VALUES (1, 2, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":2,"geometry":{"type":"LineString","coordinates":[[-119.49597216920517,49.88755046845482,-1.5],[-119.49597216868818,49.888449531503454,-1.5]]},"attributes":{"OBJECTID":2,"ASSET":"WM-2","DEPTH":1.5}}');
INSERT INTO features VALUES (1, 3, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":3,"geometry":{"type":"LineString","coordinates":[[-119.49595825380771,49.88755046845065,-1.5],[-119.49595825303231,49.88844953149928,-1.5]]},"attributes":{"OBJECTID":3,"ASSET":"WM-3","DEPTH":1.5}}');
INSERT INTO features VALUES (2, 1, 0, 52805898756, 61956, 143245, 61956, 143245, '{"objectId":1,"geometry":{"type":"Point","coordinates":[-119.49593042230208,49.88804495313139]},"attributes":{"OBJECTID":1}}');
INSERT INTO features VALUES (3, 1, 0, 52805898756, 61956, 143245, 61956, 143245, '{"objectId":1,"geometry":{"type":"Point","coordinates":[-119.49593042230208,49.88804495313139]},"attributes":{"OBJECTID":1}}');
INSERT INTO features VALUES (5, 1, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":1,"geometry":{"type":"LineString","coordinates":[[-119.49598608460258,49.887550468457334,-1.5],[-119.49598608434411,49.88844953150596,-1.5]]},"attributes":{"OBJECTID":1,"ASSET":"WM-1","DEPTH":1.5}}');
INSERT INTO features VALUES (5, 2, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":2,"geometry":{"type":"LineString","coordinates":[[-119.49597216920517,49.88755046845482,-1.5],[-119.49597216868818,49.888449531503454,-1.5]]},"attributes":{"OBJECTID":2,"ASSET":"WM-2","DEPTH":1.5}}');
INSERT INTO features VALUES (6, 1, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":1,"geometry":{"type":"LineString","coordinates":[[-119.49598608460258,49.887550468457334,-1.5],[-119.49598608434411,49.88844953150596,-1.5]]},"attributes":{"OBJECTID":1,"ASSET":"WM-1","DEPTH":1.5}}');
INSERT INTO features VALUES (6, 2, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":2,"geometry":{"type":"LineString","coordinates":[[-119.49597216920517,49.88755046845482,-1.5],[-119.49597216868818,49.888449531503454,-1.5]]},"attributes":{"OBJECTID":2,"ASSET":"WM-2","DEPTH":1.5}}');
INSERT INTO features VALUES (6, 3, 0, 52805530116, 61956, 143244, 61956, 143245, '{"objectId":3,"geometry":{"type":"LineString","coordinates":[[-119.49595825380771,49.88755046845065,-1.5],[-119.49595825303231,49.88844953149928,-1.5]]},"attributes":{"OBJECTID":3,"ASSET":"WM-3","DEPTH":1.5}}');
INSERT INTO alignment_offsets VALUES ('7e1249fb55877bdce644c0805bdee614', 0.25, -0.5, 0.1, 2.0, '2027-01-08T10:00:00.000Z', 49.888, -119.496, 'device');
INSERT INTO reports VALUES ('e5568c3a-eb72-434f-af89-3e3a61a4de58', '{"title":"Valve check","category":"inspection","notes":"","recipients":["gis@example.org"],"recipientText":"","isGisDataAttached":true}', 'report-20270108-073611-e5568c3a.geojson', '2027-01-08T07:36:11+00:00', '2027-01-08T07:36:11+00:00', 5);
INSERT INTO reports VALUES ('34f10822-2d90-4aff-bc8d-fcc6cac1e351', '{"title":"Main at O''Keefe Street","category":"discrepancy","notes":"Ø 200 mm, marked \"abandoned\".\nFound 0.5 m east.","recipients":[],"recipientText":"survey@","isGisDataAttached":false}', 'report-20270108-073611-34f10822.geojson', '2027-01-08T07:36:11+00:00', NULL, 10);
INSERT INTO report_items VALUES (1, 'e5568c3a-eb72-434f-af89-3e3a61a4de58', '70fe3a17-bd10-4b94-8e1e-229aba8b36a5', 'photo', 'photo-20270108-102233-70fe3a17.jpg', 50000, '{"kind":"photo","id":"70fe3a17-bd10-4b94-8e1e-229aba8b36a5","takenAt":"2027-01-08T10:22:33-08:00","fix":{"lat":49.888,"lon":-119.496,"hAccM":3,"isAccuracyEstimated":false,"source":"device","fixQuality":"autonomous","time":"2027-01-08T10:00:00.000Z"},"headingDeg":12,"overlay":null,"file":{"name":"photo-20270108-102233-70fe3a17.jpg","byteCount":50000}}');
INSERT INTO report_items VALUES (2, '34f10822-2d90-4aff-bc8d-fcc6cac1e351', '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA/1', 'feature', NULL, 0, '{"kind":"feature","id":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA/1","file":null,"layerId":"7e1249fb55877bdce644c0805bdee614.bGF5ZXItMA","layerName":"Mains","objectId":1,"title":"1","attributes":[{"name":"OBJECTID","label":"OBJECTID","value":"1"},{"name":"ASSET","label":"ASSET","value":"WM-1"},{"name":"DEPTH","label":"DEPTH","value":"1.5"}],"geometry":{"type":"LineString","coordinates":[[-119.49598608460258,49.887550468457334,-1.5],[-119.49598608434411,49.88844953150596,-1.5]]},"geometryType":"polyline","symbol":{"color":[30,136,255,255],"sizePx":3,"outlineColor":null,"outlineWidthPx":0,"dashStyle":"solid","shape":"circle","imageUri":null},"position":{"lat":49.88799999999917,"lon":-119.49598608447332},"depth":{"depthM":1.5,"depthSource":"estimated","depthReference":null,"centerDepthM":1.5,"diameterM":null,"elevationM":null}}');
INSERT INTO report_items VALUES (3, '34f10822-2d90-4aff-bc8d-fcc6cac1e351', '3218f16c-ba8f-4013-a29e-d395aaa01d46', 'measurement', 'drawing-20270108-100000-3218f16c.jpg', 50000, '{"kind":"measurement","id":"3218f16c-ba8f-4013-a29e-d395aaa01d46","measuredAt":"2027-01-08T10:00:00+00:00","record":{"type":"asBuilt","asset":{"layerId":"valves","layerName":"Valves","objectId":1,"title":"WV-1"},"verdict":"outside","recordedPosition":{"lat":49.88799999999979,"lon":-119.49600695776331},"offsetM":0.5,"bearingDeg":90,"height":null,"toleranceM":0.3,"accuracyM":0.04,"datumAllowanceM":0,"fixCount":10,"spreadM":0.01,"measuredAt":"2027-01-08T10:00:00.000Z","position":{"lat":49.888,"lon":-119.496},"fix":{"lat":49.888,"lon":-119.496,"hAccM":0.02,"isAccuracyEstimated":false,"source":"receiver","fixQuality":"rtkFixed","time":"2027-01-08T10:00:00.000Z","vAccM":0.03,"altM":346,"datumOffset":{"eastM":0,"northM":0,"upM":0}},"nudge":{"dEastM":0,"dNorthM":0,"dUpM":0,"rotDeg":0},"isNudgeApplied":false},"file":{"name":"drawing-20270108-100000-3218f16c.jpg","byteCount":50000}}');
INSERT INTO report_items VALUES (4, '34f10822-2d90-4aff-bc8d-fcc6cac1e351', '2b684a6c-9262-4dd8-9301-f39d091c864e', 'photo', 'photo-20270108-102233-2b684a6c.jpg', 50000, '{"kind":"photo","id":"2b684a6c-9262-4dd8-9301-f39d091c864e","takenAt":"2027-01-08T10:22:33-08:00","fix":{"lat":49.888,"lon":-119.496,"hAccM":3,"isAccuracyEstimated":false,"source":"device","fixQuality":"autonomous","time":"2027-01-08T10:00:00.000Z"},"headingDeg":12,"overlay":{"nudge":{"dEastM":0.25,"dNorthM":-0.5,"dUpM":0.1,"rotDeg":2},"missingLayerNames":["Meters"]},"file":{"name":"photo-20270108-102233-2b684a6c.jpg","byteCount":50000}}');
INSERT INTO recent_recipients VALUES (1, 'gis@example.org');
INSERT INTO excluded_layers VALUES (2, '7e1249fb55877bdce644c0805bdee614.bGF5ZXItMQ');
COMMIT;
