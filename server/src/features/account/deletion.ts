import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { plazaMessages, signInCodes, users, type UserRow } from '../../db/schema';
import { authorHashOf } from '../plaza/author-hash';
import { emailDigestOf } from '../sign-in/codes';

/** Foreign keys take with the user every row that holds their id. The rest are found by digest. */
const erase = prepared('erase_account', ['id', 'authorHash', 'emailDigest'], (db, value) =>
  db
    .with(
      db
        .$with('posts')
        .as(db.delete(plazaMessages).where(eq(plazaMessages.authorHash, value.authorHash))),
      db
        .$with('codes')
        .as(db.delete(signInCodes).where(eq(signInCodes.emailDigest, value.emailDigest))),
    )
    .delete(users)
    .where(eq(users.id, value.id))
    .returning({ postDay: users.postDay }),
);

export async function deleteAccount({ db, settings }: Context, user: UserRow): Promise<void> {
  const traces = {
    id: user.id,
    authorHash: authorHashOf(settings, user.id),
    emailDigest: emailDigestOf(settings, user.email ?? ''),
  };
  const [deleted] = await erase(db, traces);
  // A post that landed while the statement waited for the user's row was not seen by it.
  if (deleted?.postDay) await erase(db, traces);
}
