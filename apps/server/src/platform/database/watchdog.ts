import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

const TICK_MS = 500;
/** Ticks and not elapsed time, so that a pause of this process is not blamed on the database. */
const SILENT_TICKS_ALLOWED = 6;

/**
 * Tells a hung database from a slow query, by asking it something trivial on a connection of its
 * own. While that goes unanswered, all other connections fail at once instead of waiting.
 */
export class Watchdog {
  private readonly sockets = new Set<Socket>();
  private readonly ticker = setInterval(() => this.tick(), TICK_MS).unref();
  private readonly probe: pg.Pool;
  private isAsking = false;
  private silentTicks = 0;
  private isHung = false;

  constructor(
    connectionString: string,
    private readonly log: Logger,
  ) {
    this.probe = new pg.Pool({ connectionString, max: 1, stream: () => this.track(new Socket()) });
    // The next question opens another connection.
    this.probe.on('error', () => undefined);
  }

  /** For the `stream` option of the pool to be watched. */
  readonly newSocket = (): Socket => {
    const socket = this.track(new Socket());
    if (this.isHung) process.nextTick(cutOff, socket);
    return socket;
  };

  async close(): Promise<void> {
    await this.probe.end();
    clearInterval(this.ticker);
  }

  private track(socket: Socket): Socket {
    this.sockets.add(socket);
    return socket.once('close', () => this.sockets.delete(socket));
  }

  private tick(): void {
    if (!this.isAsking) void this.ask();
    else if (++this.silentTicks >= SILENT_TICKS_ALLOWED) this.giveUp();
  }

  private async ask(): Promise<void> {
    this.isAsking = true;
    this.silentTicks = 0;
    // An error is no hang: queries then fail quickly by themselves.
    const answer = await this.probe.query('select 1').catch(() => undefined);
    this.isAsking = false;
    if (!answer || !this.isHung) return;
    this.isHung = false;
    this.log.info('the database answers again');
  }

  private giveUp(): void {
    if (!this.isHung) this.log.error('the database does not answer');
    this.isHung = true;
    this.sockets.forEach(cutOff);
  }
}

function cutOff(socket: Socket): void {
  socket.destroy(Object.assign(new Error('The database does not answer'), { code: 'ETIMEDOUT' }));
}
