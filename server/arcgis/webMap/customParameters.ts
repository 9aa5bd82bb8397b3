import { z } from 'zod';

import { ignoreInvalid } from '../replySchemas';

/** The backend owns these: they decide the format, precision or completeness of a reply. */
const RESERVED_NAME_PATTERN =
  /^(f|callback|where|objectIds|inSR|spatialRel|maxAllowableOffset|quantizationParameters|(geometry|return|result|out|orderBy|groupBy).*)$/i;

/** Query parameters that the author adds to every request of a layer, such as an API key. */
export const customParametersSchema = ignoreInvalid(
  z.record(z.string(), z.unknown()).transform((parameters) => {
    const entries = Object.entries(parameters)
      .filter(([name, value]) => !RESERVED_NAME_PATTERN.test(name) && typeof value !== 'object')
      .map(([name, value]) => [name, String(value)] as const);
    return Object.fromEntries(entries);
  }),
);
