import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { plazaMessages, signInCodes, users, type UserRow } from '../../db/schema';
import { authorHashOf } from '../plaza/author-hash';
import { emailDigestOf } from '../sign-in/codes';

/** Foreign keys take with the user every row that holds their id. The rest are found by digest. */
export async function deleteAccount({ db, settings }: Context, user: UserRow): Promise<void> {
  await db.transaction(async (transaction) => {
    // First, so that a post on its way either lands before the next step or is refused.
    await transaction.delete(users).where(eq(users.id, user.id));
    await transaction
      .delete(plazaMessages)
      .where(eq(plazaMessages.authorHash, authorHashOf(settings, user.id)));
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailDigest, emailDigestOf(settings, user.email ?? '')));
  });
}
