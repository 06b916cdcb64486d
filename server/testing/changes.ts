import type { Client } from './client';

/** Starts to follow a call that takes `since`. Each call of the result answers what is new since the one before. */
export async function follow(user: Client, path = '/changes') {
  let { cursor } = await user.get(path);
  return async (asker = user) => {
    const answer = await asker.get(`${path}?since=${cursor}`);
    cursor = answer.cursor;
    return answer;
  };
}
