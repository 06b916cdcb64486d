import { AppState } from 'react-native';
import { createLocalPushChannel, POLL_MS } from './push-channel';

const notice = (minute) => ({ id: `at-${minute}`, created_at: `2027-01-06T09:${minute}:00.000Z` });

async function listen(backlog, next_cursor = null) {
  const feed = { items: backlog, next_cursor, failing: false };
  const channel = createLocalPushChannel({
    permission: async () => 'denied',
    readFeed: async () => (feed.failing ? Promise.reject(new Error('Offline')) : { ...feed }),
  });
  const received = [];
  channel.onMessage(({ id }) => received.push(id));
  const stop = channel.register('user');
  await jest.advanceTimersByTimeAsync(0);
  return { feed, received, stop };
}

const nextPoll = () => jest.advanceTimersByTimeAsync(POLL_MS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each new notification is delivered once, oldest first, and the backlog is not', async () => {
  const { feed, received } = await listen([notice(10)]);
  feed.items = [notice(12), notice(11), notice(10)];
  await nextPoll();
  await nextPoll();
  expect(received).toEqual(['at-11', 'at-12']);
});

test('a row that commits after a later one is still delivered', async () => {
  const { feed, received } = await listen([notice(20)]);
  feed.items = [notice(30), notice(20)];
  await nextPoll();
  feed.items = [notice(30), notice(25), notice(20), notice(15)];
  await nextPoll();
  expect(received).toEqual(['at-30', 'at-15', 'at-25']);
});

test('an old unread row that moves up into the page is no news', async () => {
  const { feed, received } = await listen([notice(30), notice(20)], 'more');
  feed.items = [notice(20), notice(10)];
  await nextPoll();
  expect(received).toEqual([]);
});

test('a failed poll is made up for when the app comes to the foreground', async () => {
  const { feed, received } = await listen([]);
  Object.assign(feed, { items: [notice(10)], failing: true });
  await nextPoll();
  expect(received).toEqual([]);

  feed.failing = false;
  AppState.addEventListener.mock.calls.at(-1)[1]('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(received).toEqual(['at-10']);
});

test('nothing is delivered once its user has gone', async () => {
  const { feed, received, stop } = await listen([]);
  stop();
  feed.items = [notice(10)];
  await nextPoll();
  expect(received).toEqual([]);
});
