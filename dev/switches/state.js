const byAccount = new Map();

/** One account's failure switches and counts, to read and to change. */
export function switchesOf(uid) {
  if (!byAccount.has(uid))
    byAccount.set(uid, { model: 'working', media: 'working', modelCalls: 0, uploads: 0 });
  return byAccount.get(uid);
}
