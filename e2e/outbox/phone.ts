import { randomUUID } from 'node:crypto';
import type { Profile, SignIn } from '@yardline/domain/account';
import { Outbox } from '../../mobile/outbox/outbox';
import { FakeClock, type FakeDisk } from '../../mobile/outbox/testing/fake-phone';
import { createHttp } from '../../mobile/store/http';
import { Client, PASSWORD } from '../../server/testing/client';

// In Node, axios would follow the machine's proxy settings even to loopback.
process.env.no_proxy = '127.0.0.1';

export const DISK_FAULTS = ['killed before a write', 'killed after a write', 'full disk'] as const;
export type DiskFault = (typeof DISK_FAULTS)[number];

const WRITES = ['setItem', 'removeItem', 'keep', 'remove'];
const never = new Promise<never>(() => {});

/** The app's outbox and HTTP client. After a kill their calls never return, and a restart finds the same disk. */
export class Phone {
  outbox!: Outbox;
  signIn: SignIn | null = null;
  isOnline = true;
  private run = { isOver: true, end: () => {}, ended: Promise.resolve() };
  private readonly clock = new FakeClock();

  constructor(
    readonly disk: FakeDisk,
    private readonly urls: { server: string; network: string },
    private readonly nextDiskFault: () => DiskFault | undefined = () => undefined,
  ) {}

  kill() {
    this.run.isOver = true;
    this.run.end();
  }

  /** Starts the app if it is not running, and does something in it until that is done or the app is killed. */
  async use(work: (outbox: Outbox) => Promise<unknown>) {
    while (this.run.isOver) await this.start();
    await Promise.race([work(this.outbox), this.run.ended]);
  }

  async signInAs({ email }: Profile) {
    this.signIn = await new Client(this.urls.server).post('/auth/login', { email, password: PASSWORD });
    void this.outbox?.setUser(this.signIn!.user);
  }

  signOut() {
    this.signIn = null;
    void this.outbox.setUser(null);
  }

  private async start() {
    const run = { isOver: false, end: () => {}, ended: Promise.resolve() };
    run.ended = new Promise((resolve) => (run.end = resolve));
    this.run = run;

    const killable = <Port extends object>(port: Port) =>
      new Proxy(port, {
        get:
          (_, name: string) =>
          async (...args: unknown[]) => {
            const fault = !run.isOver && WRITES.includes(name) ? this.nextDiskFault() : undefined;
            if (fault === 'killed before a write') this.kill();
            if (run.isOver) return never;
            if (fault === 'full disk') throw new Error('ENOSPC: no space left on device');
            const result = await (port as any)[name](...args);
            if (fault === 'killed after a write') this.kill();
            return run.isOver ? never : result;
          },
      });

    const http = createHttp({
      baseUrl: this.urls.network,
      getSession: () =>
        this.signIn && !run.isOver ? { ...this.signIn, user_id: this.signIn.user.id } : null,
      onRefreshed: (signIn) => (this.signIn = signIn),
      onExpired: () => this.signOut(),
    });
    this.outbox = new Outbox({
      storage: killable(this.disk.storage),
      files: killable(this.disk.files),
      http: killable(http),
      clock: this.clock,
      newId: randomUUID,
      isOnline: () => this.isOnline,
    });
    await Promise.race([this.outbox.setUser(this.signIn?.user ?? null), run.ended]);
  }
}
