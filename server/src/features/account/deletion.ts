import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { batched, place } from '../../db/batched';
import type { UserRow } from '../../db/schema';
import { authorHashOf } from '../plaza/author-hash';
import { emailDigestOf } from '../sign-in/codes';

/** Foreign keys take with the user every row that holds their id. The rest are found by digest. */
const erase = batched({
  name: 'erase_account',
  fields: { userId: 'uuid', authorHash: 'text', emailDigest: 'text' },
  locks: 'userId',
  query: (after) =>
    after({
      posts: sql`delete from plaza_messages using asked where plaza_messages.author_hash = asked.author_hash`,
      codes: sql`delete from sign_in_codes using asked where sign_in_codes.email_digest = asked.email_digest`,
      erased: sql`delete from users using asked where id = user_id returning place, id, post_day, posts_on_day`,
    })
      .select({
        place,
        postDay: sql<string | null>`post_day::text`,
        postsOnDay: sql<number>`posts_on_day`,
        sealedTokens: sql<string[]>`array(
          select refresh_token from identities where user_id = asked.id and refresh_token is not null)`,
      })
      .from(sql`erased as asked`),
});

/** Resolves to the account's sealed refresh tokens, which are now stored nowhere. */
export async function deleteAccount({ db, settings }: Context, user: UserRow): Promise<string[]> {
  const traces = {
    userId: user.id,
    authorHash: authorHashOf(settings, user.id),
    emailDigest: emailDigestOf(settings, user.email ?? ''),
  };
  const last = await erase(db, traces);
  // A post that landed while the statement waited for the user's row was not seen by it.
  if (last?.postDay !== user.postDay || last.postsOnDay !== user.postsOnDay)
    await erase(db, traces);
  return last?.sealedTokens ?? [];
}
