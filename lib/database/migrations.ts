import { MAP_TABLES, MAP_TABLES_VERSION_2 } from './schema/maps';
import { ALIGNMENT_TABLES, RECEIVER_TABLES } from './schema/positioning';
import { REPORT_TABLES } from './schema/reports';
import { SESSION_TABLES, SETTINGS_TABLES } from './schema/session';

// A released migration never changes. To alter the schema, append a script to its list.

export const DEVICE_MIGRATIONS = [[SESSION_TABLES, SETTINGS_TABLES, RECEIVER_TABLES].join('\n')];

export const ACCOUNT_MIGRATIONS = [
  [MAP_TABLES, ALIGNMENT_TABLES, REPORT_TABLES].join('\n'),
  MAP_TABLES_VERSION_2,
];
