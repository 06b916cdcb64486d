import { createLocalPushChannel } from './push-channel';

const notice = (minute) => ({ id: `at-${minute}`, created_at: `2027-01-06T09:${minute}:00.000Z` });

function listen(backlog, next_cursor = null) {
  let watcher;
  const channel = createLocalPushChannel({
    permission: async () => 'denied',
    watchFeed: (_token, onPage) => {
      watcher = onPage;
      return () => (watcher = undefined);
    },
  });
  const received = [];
  channel.onMessage(({ id }) => received.push(id));
  const stop = channel.register('user');
  const push = (items) => watcher?.({ items, next_cursor });
  push(backlog);
  return { push, received, stop };
}

test('each new notification is delivered once, oldest first, and the backlog is not', () => {
  const { push, received } = listen([notice(10)]);
  push([notice(12), notice(11), notice(10)]);
  push([notice(12), notice(11), notice(10)]);
  expect(received).toEqual(['at-11', 'at-12']);
});

test('a row that commits after a later one is still delivered', () => {
  const { push, received } = listen([notice(20)]);
  push([notice(30), notice(20)]);
  push([notice(30), notice(25), notice(20), notice(15)]);
  expect(received).toEqual(['at-30', 'at-15', 'at-25']);
});

test('an old unread row that moves up into the page is no news', () => {
  const { push, received } = listen([notice(30), notice(20)], 'more');
  push([notice(20), notice(10)]);
  expect(received).toEqual([]);
});

test('nothing is delivered once its user has gone', () => {
  const { push, received, stop } = listen([]);
  stop();
  push([notice(10)]);
  expect(received).toEqual([]);
});
