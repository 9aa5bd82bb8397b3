import { z } from 'zod';

import { keepValidEntries, optionalText, parseReply } from '../replySchemas';
import type { Session } from '../session';
import { queryPortal } from './portalRequest';

const userSchema = z.object({
  id: optionalText,
  username: z.string().min(1),
  orgId: optionalText,
  groups: keepValidEntries(z.object({ id: z.string() })),
});
export type PortalUser = z.infer<typeof userSchema>;

export async function fetchUser(
  session: Pick<Session, 'upstream' | 'portal' | 'token'>,
): Promise<PortalUser> {
  return parseReply(userSchema, await queryPortal(session, 'community/self'), 'user');
}
