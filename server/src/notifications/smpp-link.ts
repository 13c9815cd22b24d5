import smpp, { type Pdu, type Session } from 'smpp';

const TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 30_000;

/** One connection to an SMS gateway. Any error or silence ends it for good. */
export class SmppLink {
  private readonly ending = new AbortController();
  private readonly session: Session;
  private readonly keepAlive = setInterval(() => this.ask('enquire_link').catch(() => undefined), KEEP_ALIVE_MS);

  constructor(url: string) {
    this.session = smpp.connect({ url });
    this.session.on('error', (error: Error) => this.end(error));
    this.session.on('close', () => this.end());
    this.session.on('enquire_link', (pdu: Pdu) => this.session.send(pdu.response()));
    this.session.on('unbind', (pdu: Pdu) => this.session.send(pdu.response(), () => this.end()));
  }

  get ended(): boolean {
    return this.ending.signal.aborted;
  }

  /** Answers with the gateway's status, where 0 is success. */
  ask(command: string, fields: object = {}): Promise<number> {
    const { signal } = this.ending;
    return new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const timer = setTimeout(() => this.end(new Error('The SMS gateway did not answer in time.')), TIMEOUT_MS);
      const fail = (): void => {
        clearTimeout(timer);
        reject(signal.reason as Error);
      };
      signal.addEventListener('abort', fail);
      this.session.send(new smpp.PDU(command, fields), ({ command_status: status }) => {
        clearTimeout(timer);
        signal.removeEventListener('abort', fail);
        resolve(status);
      });
    });
  }

  end(reason = new Error('The connection to the SMS gateway closed.')): void {
    clearInterval(this.keepAlive);
    this.ending.abort(reason);
    this.session.destroy();
  }
}
