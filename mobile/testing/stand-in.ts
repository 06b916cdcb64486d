import { API_ERROR_STATUS } from '@yardline/domain/api-error';
import { AxiosError, CanceledError } from 'axios';

class Refusal {
  constructor(public body) {}
}

/** What a handler returns to answer with an error. */
export const refusal = (code, message, more = {}) => new Refusal({ code, message, ...more });
export const page = (items, more = {}) => ({ items, next_cursor: null, ...more });

/**
 * Answers the app's calls in place of the server. It shows what screens do with success, refusal and silence;
 * that the calls themselves are right is shown by the browser tests, on the real server.
 */
export const standIn = {
  answers: new Map(),
  calls: [],
  reachable: true,
  headers: {},

  reset() {
    Object.assign(standIn, { answers: new Map(), calls: [], reachable: true, headers: {} });
    standIn.on('GET /home', { open_orders: 0, pending_quotes: 0, transports_today: 0 });
    standIn.on('GET /notifications', page([], { unread_count: 0 }));
    standIn.on('GET /yard', { vehicles: [], arrivals: [], truncated: false });
  },

  /** `route` is like "GET /vehicles"; `answer` is a body, or a function of `{body, params, token}`. */
  on(route, answer) {
    standIn.answers.set(route, answer);
  },

  callsTo: (route) => standIn.calls.filter((call) => call.route === route),

  async adapter(config) {
    if (!standIn.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const call = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    standIn.calls.push(call);
    // Any list that a test says nothing about is empty.
    const answer =
      standIn.answers.get(call.route) ??
      (config.method === 'get' ? page([]) : refusal('not_found', `No answer for ${call.route}`));
    const aborted = new Promise((_, reject) =>
      config.signal?.addEventListener('abort', () => reject(new CanceledError())),
    );
    const data = await Promise.race([typeof answer === 'function' ? answer(call) : answer, aborted]);
    const response = {
      config,
      status: 200,
      data,
      headers: { 'content-type': 'application/json', ...standIn.headers },
    };
    if (!(data instanceof Refusal)) return response;
    throw new AxiosError('Refused', undefined, config, null, {
      ...response,
      status: API_ERROR_STATUS[data.body.code],
      data: data.body,
    });
  },
};
