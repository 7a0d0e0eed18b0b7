import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { waitUntil } from './wait';

export interface DaemonOptions extends Pick<SpawnOptions, 'env' | 'cwd' | 'uid' | 'gid'> {
  command: string;
  args: string[];
  logFile: string;
  isReady: () => Promise<boolean>;
  /** The signal for an orderly stop. */
  stopSignal?: NodeJS.Signals;
  /** The signal that ends it, and all that it started, at once. */
  killSignal?: NodeJS.Signals;
}

/** A program that can be stopped, killed and started again. It ends when this process exits. */
export class Daemon {
  private child: ChildProcess | undefined;
  private exited: Promise<number | null> = Promise.resolve(null);

  constructor(private readonly options: DaemonOptions) {}

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** All that it has printed, over every start. */
  output(): string {
    return readFileSync(this.options.logFile, 'utf8');
  }

  /** Resolves once it is ready. */
  async start(): Promise<void> {
    const { command, isReady } = this.options;
    if (!this.child) await this.launch();
    await waitUntil(`${command} is ready`, () => !this.child || isReady());
    if (!this.child) throw new Error(`${command} ended at its start:\n${this.output()}`);
  }

  /** Resolves to the exit code. */
  stop(): Promise<number | null> {
    this.child?.kill(this.options.stopSignal ?? 'SIGTERM');
    return this.exited;
  }

  async kill(): Promise<void> {
    this.killNow();
    await this.exited;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  private readonly killNow = (): void => {
    this.child?.kill(this.options.killSignal ?? 'SIGKILL');
  };

  private async launch(): Promise<void> {
    const { command, args, logFile, env, cwd, uid, gid } = this.options;
    const log = openSync(logFile, 'a');
    const child = spawn(command, args, { env, cwd, uid, gid, stdio: ['ignore', log, log] });
    closeSync(log);
    await once(child, 'spawn');
    this.child = child;
    process.setMaxListeners(0).on('exit', this.killNow);
    this.exited = once(child, 'exit').then(([code]) => {
      this.child = undefined;
      process.off('exit', this.killNow);
      return code as number | null;
    });
  }
}
