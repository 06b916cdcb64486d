import { expect, test } from 'vitest';
import { breaksBetween } from './api-breaks';

const text = () => ({ type: 'string' });
const choice = (...values) => ({ type: 'string', enum: values });
const object = (properties, required = []) => ({ type: 'object', properties, required });
const orNull = (schema) => ({ anyOf: [schema, { type: 'null' }] });
const json = (schema) => ({ content: { 'application/json': { schema } } });

/** A small API, with handles on the parts that the cases change. */
function sampleApi() {
  const damage = object({ kind: choice('dent', 'chip'), note: orNull(text()) }, ['kind']);
  const signed = object({ outcome: choice('signed'), name: text() }, ['outcome', 'name']);
  const refused = object({ outcome: choice('refused'), name: text() }, ['outcome']);
  const signature = { oneOf: [signed, refused] };
  const body = object({ damages: { type: 'array', items: damage }, signature: orNull(signature) });
  const photo = object({ id: text(), width: text() }, ['id', 'width']);
  const call: any = {
    parameters: [{ in: 'query', name: 'kind', schema: choice('receive', 'return') }],
    requestBody: { required: true, ...json(orNull(body)) },
    responses: { 200: json(object({ photos: { type: 'array', items: photo } })), 204: {} },
  };
  const document: any = { paths: { '/cars': { post: call } } };
  return { document, call, body, damage, signature, refused, photo };
}

function breaksAfter(change) {
  const api = sampleApi();
  change(api);
  return breaksBetween(sampleApi().document, api.document);
}

test('a call that is gone is a break', () => {
  expect(breaksAfter(({ document }) => delete document.paths['/cars'].post)).toEqual(['POST /cars is gone']);
});

test.for<[string, (api: any) => unknown]>([
  ['answer 200.photos[].width is gone', ({ photo }) => delete photo.properties.width],
  ['answer 200.photos[].width may be absent', ({ photo }) => photo.required.pop()],
  ['answer 204 is gone', ({ call }) => delete call.responses[204]],
  ['input body became required', ({ call, body }) => Object.assign(call.requestBody, json(body))],
  ['input body.damages[].note became required', ({ damage }) => damage.required.push('note')],
  ['input body.signature(refused).name became required', ({ refused }) => refused.required.push('name')],
  [
    'input body.damages[].size became required',
    ({ damage }) => Object.assign(damage, object({ ...damage.properties, size: text() }, ['kind', 'size'])),
  ],
  ['input body.damages[].note is gone', ({ damage }) => delete damage.properties.note],
  ['input body.signature(refused) is gone', ({ signature }) => signature.oneOf.pop()],
  ['input body.damages[].kind refuses chip', ({ damage }) => damage.properties.kind.enum.pop()],
  ['input body.damages[].note refuses type null', ({ damage }) => (damage.properties.note = text())],
  [
    'input body.damages[].note takes only listed values',
    ({ damage }) => (damage.properties.note = orNull(choice('old'))),
  ],
  ['input ?kind became required', ({ call }) => (call.parameters[0].required = true)],
  [
    'input ?yard became required',
    ({ call }) => call.parameters.push({ in: 'query', name: 'yard', required: true, schema: text() }),
  ],
  ['input ?kind is gone', ({ call }) => call.parameters.pop()],
  ['input ?kind refuses return', ({ call }) => call.parameters[0].schema.enum.pop()],
])('it finds that %s', ([found, change]) => {
  expect(breaksAfter(change)).toContain(`POST /cars: ${found}`);
});

test('additions that an old client can ignore are no break', () => {
  const breaks = breaksAfter(({ document, call, body, damage, signature, photo }) => {
    document.paths['/trips'] = { get: {} };
    call.parameters.push({ in: 'query', name: 'yard', schema: text() });
    body.properties.trip = object({ id: text() }, ['id']);
    damage.properties.kind.enum.push('crack');
    damage.required = [];
    signature.oneOf.push(object({ outcome: choice('stamped'), stamp: text() }, ['outcome', 'stamp']));
    photo.properties.height = text();
    photo.required.push('height');
  });
  expect(breaks).toEqual([]);
});
