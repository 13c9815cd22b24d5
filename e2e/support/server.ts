import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { commandIn } from '../../scripts/paths';
import { refusingMarketplaces } from './refusing-marketplace';

export interface ServerOptions {
  /** Settings, as environment variables. None is taken from the caller's own environment. */
  env?: Record<string, string>;
  /** The script to run, by default this run's build. */
  command?: string;
  nodeOptions?: string[];
}

/** The built server as a child process, on a free loopback port and a scratch data folder. */
export class ServerProcess {
  /** All that it has printed. */
  log = '';
  port = 0;
  private child?: ChildProcess;

  private constructor(
    readonly dataDir: string,
    private readonly options: ServerOptions,
  ) {}

  static async create(options: ServerOptions = {}): Promise<ServerProcess> {
    const dataDir = options.env?.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'ticket-inventory-')));
    return new ServerProcess(dataDir, { ...options, env: { ...(await refusingMarketplaces()), ...options.env } });
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts it, on the same port and data as before if it has been stopped. */
  async start(): Promise<this> {
    const child = this.spawn([]);
    this.child = child;
    this.port = await new Promise<number>((resolve, reject) => {
      child.once('message', ({ port }: { port: number }) => resolve(port));
      child.once('close', (code) =>
        reject(new Error(`The server exited with code ${code}:\n${this.log.slice(-4000)}`)),
      );
    });
    return this;
  }

  /** Runs one of the command's other verbs on the same data, and gives its exit code. */
  async run(...args: string[]): Promise<number | null> {
    const [code] = await once(this.spawn(args), 'close');
    return code;
  }

  /** Gives its exit code, which is null if the signal killed it. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    const { child } = this;
    if (child?.kill(signal)) await once(child, 'close');
    return child?.exitCode ?? null;
  }

  /** Kills it and deletes its data. */
  async close(): Promise<void> {
    await this.stop('SIGKILL');
    await rm(this.dataDir, { recursive: true, force: true });
  }

  private spawn(args: string[]): ChildProcess {
    const { env, command = commandIn(process.env.TEST_BUILD ?? 'dist'), nodeOptions = [] } = this.options;
    const child = fork(command, args, {
      cwd: tmpdir(),
      env: { PATH: process.env.PATH, DATA_DIR: this.dataDir, PORT: String(this.port), ...env },
      execArgv: nodeOptions,
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream?.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    }
    return child;
  }
}

export async function startServer(options?: ServerOptions): Promise<ServerProcess> {
  return (await ServerProcess.create(options)).start();
}
