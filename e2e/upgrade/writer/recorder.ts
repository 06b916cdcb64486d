import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Client } from '../../../server/testing/client';
import { send, type StoredRequest } from '../calls';

/** Makes the writes that fill the store, and remembers them. Users go by a name such as `admin`. */
export class Recorder {
  readonly users: Record<string, Client> = {};
  readonly sent: (StoredRequest & { answeredId?: string })[] = [];
  readonly unsentPhotos: (StoredRequest & { awaitedBy: string })[] = [];
  private photoCount = 0;

  orgOf = (user: string) => this.users[user].user.org_id;

  /** A write that a phone may send again. */
  async send(request: StoredRequest) {
    const { status, body } = await send(this.users[request.user], request);
    if (status >= 300) throw new Error(`${JSON.stringify(request)}: ${status} ${JSON.stringify(body)}`);
    this.sent.push({ ...request, answeredId: body.id });
    return body;
  }

  post = (user: string, path: string, body: object) => this.send({ user, method: 'POST', path, body });

  create = (user: string, path: string, body: object) => this.post(user, path, { id: randomUUID(), ...body });

  /** Answers the photo's id. */
  async addPhoto(user: string, car: { id: string }, fields: object = {}): Promise<string> {
    return (await this.send(await this.photoRequest(user, car, fields))).id;
  }

  /** A photo that stays on the phone, for the record at the path `awaitedBy` to name. Answers its id. */
  async holdPhoto(user: string, car: { id: string }, fields: object, awaitedBy: string): Promise<string> {
    const request = await this.photoRequest(user, car, fields);
    this.unsentPhotos.push({ ...request, awaitedBy });
    return request.body.id;
  }

  /** The ids of all that was created through a path such as `/vehicles`, the deleted included. */
  idsFrom(path: RegExp) {
    return [
      ...new Set(this.sent.flatMap((request) => (path.test(request.path) && request.answeredId) || [])),
    ];
  }

  /** Each photo has its own colour, so that a mix-up changes a hash. */
  private async photoRequest(user: string, car: { id: string }, fields: object) {
    const background = `hsl(${this.photoCount++ * 11}, 70%, 50%)`;
    const image = sharp({ create: { width: 32, height: 24, channels: 3, background } });
    const file = (await image.jpeg().toBuffer()).toString('base64');
    return {
      user,
      method: 'POST',
      path: `/vehicles/${car.id}/photos`,
      body: { id: randomUUID(), ...fields },
      file,
    };
  }
}
