import { API_ERROR_STATUS } from '@yardline/domain/api-error';
import { AxiosError, CanceledError } from 'axios';
import { northYard, yardOf } from './records';

class Refusal {
  constructor(public body) {}
}

/** What a handler returns to answer with an error. */
export const refusal = (code, message, more = {}) => new Refusal({ code, message, ...more });
export const page = (items, more = {}) => ({ items, next_cursor: null, ...more });

/** A poll's answer, by default that nothing has happened. */
export const changesOf = (found = {}) => ({
  ...{ cursor: 'cursor', changed: false, directory_changed: false, lost_ids: [], lost_photos: false },
  ...{ reset: null, notifications: null, ...found },
});

/**
 * Answers the app's calls in place of the server. It shows what screens do with success, refusal and silence;
 * that the calls themselves are right is shown by the browser tests, on the real server.
 * A call that the test has given no answer for fails the test.
 */
export const standIn = {
  answers: new Map(),
  calls: [],
  unknownRoutes: new Set(),
  reachable: true,
  headers: {},

  reset() {
    Object.assign(standIn, { answers: new Map(), calls: [], reachable: true, headers: {} });
    standIn.on('GET /home', { open_orders: 0, pending_quotes: 0, transports_today: 0 });
    standIn.on('GET /board/attention', { items: [], flags: {} });
    standIn.on('GET /transports/places', { items: [], carrier_org_ids: [] });
    standIn.on('GET /notifications', page([], { unread_count: 0 }));
    standIn.on('GET /changes', changesOf());
    standIn.on('GET /locations', page([northYard]));
    standIn.on('GET /yard', yardOf());
    standIn.on('GET /jobs', { items: [], truncated: false });
  },

  /** `route` is like "GET /vehicles"; `answer` is a body, or a function of `{body, params, token}`. */
  on(route, answer) {
    standIn.answers.set(route, answer);
  },

  /** Answers each of these paths with a list that has no items. */
  emptyLists(...paths) {
    paths.forEach((path) => standIn.on(`GET ${path}`, page([])));
  },

  /** Runs after each test. The app catches a failed call and shows it, so the call alone would fail no test. */
  failOnUnknownCalls() {
    const routes = [...standIn.unknownRoutes];
    standIn.unknownRoutes.clear();
    if (routes.length > 0) throw new Error(`The stand-in has no answer for: ${routes.join(', ')}`);
  },

  callsTo: (route) => standIn.calls.filter((call) => call.route === route),

  async adapter(config) {
    if (!standIn.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const call = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      server: config.baseURL,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    standIn.calls.push(call);
    if (!standIn.answers.has(call.route)) {
      standIn.unknownRoutes.add(call.route);
      throw new Error(`The stand-in has no answer for ${call.route}`);
    }
    const answer = standIn.answers.get(call.route);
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

/** Answers all that a vehicle's page asks for. The vehicle has no history yet. */
export function answerVehiclePage(vehicle) {
  standIn.on(`GET /vehicles/${vehicle.id}`, vehicle);
  standIn.on(`GET /vehicles/${vehicle.id}/condition`, {
    damages: [],
    missing: [],
    handovers: [],
    repairs: [],
  });
  standIn.emptyLists(`/vehicles/${vehicle.id}/photos`, '/organisations', '/subscriptions', '/stages');
  standIn.emptyLists('/inspections', '/transports', '/work-orders', '/activity');
}
