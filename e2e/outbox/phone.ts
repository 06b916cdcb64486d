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

/** The app's outbox and HTTP client on a disk that outlives them. A killed app does nothing more. */
export class Phone {
  outbox!: Outbox;
  signIn: SignIn | null = null;
  private life = { isOver: true, end: () => {}, ended: Promise.resolve() };
  private readonly clock = new FakeClock();

  constructor(
    readonly disk: FakeDisk,
    private readonly urls: { server: string; network: string },
    private readonly nextDiskFault: () => DiskFault | undefined = () => undefined,
  ) {}

  kill() {
    this.life.isOver = true;
    this.life.end();
  }

  /** Starts the app if it is not running, and does something in it until that is done or the app is killed. */
  async use(work: (outbox: Outbox) => Promise<unknown>) {
    while (this.life.isOver) await this.start();
    await Promise.race([work(this.outbox), this.life.ended]);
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
    const life = { isOver: false, end: () => {}, ended: Promise.resolve() };
    life.ended = new Promise((resolve) => (life.end = resolve));
    this.life = life;

    const mortal = <Port extends object>(port: Port) =>
      new Proxy(port, {
        get:
          (_, name: string) =>
          async (...args: unknown[]) => {
            const fault = !life.isOver && WRITES.includes(name) ? this.nextDiskFault() : undefined;
            if (fault === 'killed before a write') this.kill();
            if (life.isOver) return never;
            if (fault === 'full disk') throw new Error('ENOSPC: no space left on device');
            const result = await (port as any)[name](...args);
            if (fault === 'killed after a write') this.kill();
            return life.isOver ? never : result;
          },
      });

    const http = createHttp({
      baseUrl: this.urls.network,
      getSession: () =>
        this.signIn && !life.isOver ? { ...this.signIn, user_id: this.signIn.user.id } : null,
      onRefreshed: (signIn) => (this.signIn = signIn),
      onExpired: () => this.signOut(),
    });
    this.outbox = new Outbox({
      storage: mortal(this.disk.storage),
      files: mortal(this.disk.files),
      http: mortal(http),
      clock: this.clock,
      newId: randomUUID,
    });
    await Promise.race([this.outbox.setUser(this.signIn?.user ?? null), life.ended]);
  }
}
