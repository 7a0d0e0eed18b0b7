import type { Socket } from 'node:net';
import {
  ACCEPT,
  acknowledgement,
  CODEC_12,
  commandFrame,
  FrameReader,
  readResponse,
  REFUSE,
  type Fault,
  type Piece,
} from './frames';
import { readRecords, type BoxRecord } from './records';

/** Time for a TLS handshake too, on a slow mobile network. */
const HANDSHAKE_TIMEOUT_MS = 8000;
const MAX_BAD_CRCS_IN_A_ROW = 3;
/** More than this is waiting only for a peer that reads nothing. */
const MAX_UNSENT_BYTES = 4096;

export type Refusal =
  Fault | 'unlisted_network' | 'stalled_handshake' | 'unknown_imei' | 'bad_crc' | 'not_reading';

/** Takes what a known box sends. */
export interface Session {
  /** The box has been told that it is accepted. */
  begin(): void;
  /** The records are acknowledged once any promise that this gives is kept. */
  takeRecords(records: BoxRecord[]): Promise<unknown> | undefined;
  takeResponse(words: string): void;
  end(): void;
}

export interface Reception {
  admit(imei: string, connection: Connection): Promise<Session | null>;
  countRefusal(reason: Refusal): void;
  logFailure(error: unknown): void;
}

/** The protocol on one socket. Whatever goes wrong ends this connection, and no other. */
export class Connection {
  private static readonly withNews: Connection[] = [];

  private readonly reader = new FrameReader();
  private readonly handshakeTimer: NodeJS.Timeout;
  private session: Session | null = null;
  private isWaiting = false;
  private badCrcs = 0;

  /** `socket` is `tcp` itself, or TLS on top of it. */
  constructor(
    private readonly tcp: Socket,
    private readonly socket: Socket,
    private readonly reception: Reception,
  ) {
    this.handshakeTimer = setTimeout(() => this.refuse('stalled_handshake'), HANDSHAKE_TIMEOUT_MS);
    socket.on('data', (chunk: Buffer) => {
      this.reader.push(chunk);
      if (Connection.withNews.push(this) === 1) setImmediate(Connection.readNews);
    });
    socket.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code?.startsWith('ERR_SSL')) reception.countRefusal('bad_handshake');
      socket.destroy();
    });
    socket.on('close', () => {
      clearTimeout(this.handshakeTimer);
      this.session?.end();
    });
  }

  /**
   * Takes all that one turn of the event loop brought, and only then answers. System calls between
   * one record and the next would leave the processor's caches cold for both.
   */
  private static readNews(this: void): void {
    const connections = Connection.withNews.splice(0);
    for (const connection of connections) {
      connection.socket.cork();
      connection.readOn();
    }
    for (const { socket } of connections) socket.uncork();
  }

  sendCommand(words: string): void {
    this.write(commandFrame(words));
  }

  /** A reset, since after an orderly close the system would still deliver a command that is waiting. */
  drop(): void {
    if (!this.tcp.destroyed) this.tcp.resetAndDestroy();
    this.socket.destroy();
  }

  private readOn(): void {
    try {
      while (!this.isWaiting && !this.socket.destroyed) {
        const piece = this.reader.next();
        if (!piece) return;
        this.take(piece);
      }
    } catch (error) {
      this.fail(error);
    }
  }

  private take(piece: Piece): void {
    if (piece.kind === 'fault') return this.refuse(piece.fault);
    if (piece.kind === 'handshake') return this.waitFor(this.greet(piece.imei));
    const isResponse = piece.body[0] === CODEC_12;
    if (piece.kind === 'bad_crc') return this.takeBadCrc(isResponse);
    this.badCrcs = 0;
    if (isResponse) this.takeResponse(readResponse(piece.body));
    else this.takeRecords(readRecords(piece.body));
  }

  private async greet(imei: string): Promise<void> {
    clearTimeout(this.handshakeTimer);
    const session = await this.reception.admit(imei, this);
    if (this.socket.destroyed) return;
    if (!session) return this.refuse('unknown_imei');
    this.session = session;
    this.write(ACCEPT);
    session.begin();
  }

  private takeBadCrc(isResponse: boolean): void {
    if (++this.badCrcs === MAX_BAD_CRCS_IN_A_ROW) return this.refuse('bad_crc');
    this.reception.countRefusal('bad_crc');
    if (!isResponse) this.write(acknowledgement(0));
  }

  private takeResponse(words: string | null): void {
    if (words === null) this.refuse('malformed_frame');
    else this.session?.takeResponse(words);
  }

  private takeRecords(records: BoxRecord[] | null): void {
    if (!records) return this.refuse('malformed_frame');
    const acknowledge = (): void => this.write(acknowledgement(records.length));
    const keeping = this.session?.takeRecords(records);
    if (keeping) this.waitFor(keeping.then(acknowledge));
    else acknowledge();
  }

  /** Nothing more is read meanwhile, which keeps answers in order and bounds what a box can queue. */
  private waitFor(work: Promise<void>): void {
    this.isWaiting = true;
    this.socket.pause();
    work.then(
      () => {
        this.isWaiting = false;
        this.socket.resume();
        this.readOn();
      },
      (error: unknown) => this.fail(error),
    );
  }

  private write(bytes: Buffer): void {
    if (this.socket.writableLength > MAX_UNSENT_BYTES) this.refuse('not_reading');
    else if (this.socket.writable) this.socket.write(bytes);
  }

  private refuse(reason: Refusal): void {
    if (this.socket.destroyed) return;
    this.reception.countRefusal(reason);
    if (reason === 'unknown_imei') this.socket.write(REFUSE);
    this.socket.uncork();
    this.socket.destroy();
  }

  /** The box keeps what was not acknowledged, and sends it again on its next connection. */
  private fail(error: unknown): void {
    this.reception.logFailure(error);
    this.drop();
  }
}
