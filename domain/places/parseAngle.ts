export type AngleProblem = 'minutesRange' | 'conflictingSign';

export interface Angle {
  valueDeg: number;
  /** Known from a hemisphere letter or a label. */
  axis: 'lat' | 'lon' | null;
  /** 1 for degrees, 2 with minutes and 3 with seconds. */
  partCount: number;
  problem: AngleProblem | null;
}

const NUMBER = String.raw`(\d+(?:\.\d+)?) `;
const ANGLE_PATTERN = new RegExp(
  `^(?:(LAT|LON) )?(?:([NSEW]) )?(?:([+-]) )?` +
    `${NUMBER}(?:° )?(?:${NUMBER}(?:' )?(?:${NUMBER}(?:" )?)?)?(?:([NSEW]) )?$`,
);

const AXIS_BY_WORD: Partial<Record<string, Angle['axis']>> = {
  N: 'lat',
  S: 'lat',
  LAT: 'lat',
  E: 'lon',
  W: 'lon',
  LON: 'lon',
};

/** Reads one latitude or longitude from upper-case tokens. Returns null for anything else. */
export function parseAngle(tokens: string[]): Angle | null {
  const match: (string | undefined)[] | null = ANGLE_PATTERN.exec(`${tokens.join(' ')} `);
  if (!match) return null;
  const [, label, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const parts = [degreesText, minutesText, secondsText].filter((part) => part !== undefined);
  const hasInnerFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  if (hasInnerFraction || (prefix && suffix)) return null;

  const hemisphere = prefix ?? suffix;
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  const [degrees, minutes = 0, seconds = 0] = parts.map(Number);
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;

  let problem: Angle['problem'] = null;
  if (minutes >= 60 || seconds >= 60) problem = 'minutesRange';
  if (hemisphere && sign && (sign === '-') !== isSouthOrWest) problem = 'conflictingSign';
  return {
    valueDeg: sign === '-' || isSouthOrWest ? -magnitudeDeg : magnitudeDeg,
    axis: AXIS_BY_WORD[hemisphere ?? label ?? ''] ?? null,
    partCount: parts.length,
    problem,
  };
}
