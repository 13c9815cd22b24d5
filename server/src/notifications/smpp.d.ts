/** The package ships no types. These are the parts in use. */
declare module 'smpp' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export interface Pdu extends Record<string, unknown> {
    command: string;
    command_status: number;
    response(fields?: object): Pdu;
  }

  export interface Session extends EventEmitter {
    /** False when the connection is closed. */
    send(pdu: Pdu, onAnswer?: (answer: Pdu) => void): boolean;
    destroy(): void;
  }

  const smpp: {
    connect(options: { url: string }): Session;
    createServer(onSession: (session: Session) => void): Server & { sessions: Session[] };
    PDU: new (command: string, fields?: object) => Pdu;
    encodings: { ASCII: { match(text: string): boolean; encode(text: string): Buffer } };
    errors: Record<'ESME_RTHROTTLED' | 'ESME_RMSGQFUL' | 'ESME_RSYSERR' | 'ESME_RINVDSTADR' | 'ESME_RINVPASWD', number>;
  };
  export default smpp;
}
