import { accountRef } from '../platform/account.js';

/** For the `catch` of an Auth call to which "no such user" is an answer, not a failure. */
export function allowMissingUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

export const isDeleted = async (uid, { db }) =>
  Boolean((await accountRef(db, uid).get()).get('deletedAt'));

/** The uid behind an address or number that she has proved is hers; a new, random one if none. */
export async function accountOfRecipient({ channel, to }, ports) {
  const { auth } = ports;
  const byEmail = channel === 'email';
  const lookUp = byEmail ? auth.getUserByEmail(to) : auth.getUserByPhoneNumber(to);
  const holder = await lookUp.catch(allowMissingUser);

  if (holder) {
    if (await isDeleted(holder.uid, ports))
      await auth.deleteUser(holder.uid).catch(allowMissingUser);
    // Anyone can put her address on an account. Whoever did keeps the account, and loses the address.
    else if (byEmail && !holder.emailVerified)
      await auth.updateUser(holder.uid, { email: `${holder.uid}@unverified.invalid` });
    else return holder.uid;
  }
  const user = await auth.createUser(
    byEmail ? { email: to, emailVerified: true } : { phoneNumber: to },
  );
  return user.uid;
}
