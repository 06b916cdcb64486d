import type { SignIn } from '@yardline/domain/account';

export const PASSWORD = 'correct horse battery';

/** Calls the API as one user. `get`, `post`, `patch` and `delete` throw unless they succeed; `try` never does. */
export class Client {
  constructor(
    readonly url: string,
    public session?: SignIn,
  ) {}

  get user() {
    return this.session!.user;
  }

  /** A body that is FormData or a Blob goes as it is, any other as JSON. An answer that is not JSON is a Buffer. */
  async try(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isRaw = body === undefined || body instanceof FormData || body instanceof Blob;
    const response = await fetch(this.url + path, {
      method,
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.access_token}` }),
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json') && response.status !== 304;
    const answer: any = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: answer, headers: response.headers };
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const answer = await this.try(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = (path: string) => this.succeed('GET', path);
  post = (path: string, body?: unknown) => this.succeed('POST', path, body);
  patch = (path: string, body: unknown) => this.succeed('PATCH', path, body);
  delete = (path: string) => this.succeed('DELETE', path);

  /** The items of a list's first page. */
  list = async (path: string): Promise<any[]> => (await this.get(path)).items;
}

export const tokenOf = (link: string) => link.split('#token=')[1]!;

/** Opens an invite link as its recipient. */
export async function acceptLink(url: string, link: string, fields: object) {
  const body = { token: tokenOf(link), password: PASSWORD, ...fields };
  return new Client(url, await new Client(url).post('/auth/accept-invite', body));
}
