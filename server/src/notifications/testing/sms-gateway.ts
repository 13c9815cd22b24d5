import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import smpp, { type Pdu } from 'smpp';

export interface ReceivedSms {
  from: unknown;
  to: unknown;
  coding: unknown;
  text: string;
  /** The reference, the count and this part's number, when the text came in parts. */
  part?: number[];
}

/** An SMPP server, from the package that the client uses. */
export class SmsGateway {
  binds = 0;
  /** Answers a text with a status, or drops the line, or says nothing. */
  answer: (sms: ReceivedSms) => number | 'drop' | 'silence' = () => 0;
  private readonly taken: ReceivedSms[] = [];
  private readonly server = smpp.createServer((session) => {
    session.on('error', () => session.destroy());
    session.on('unbind', (pdu: Pdu) => session.send(pdu.response()));
    session.on('bind_transmitter', (pdu: Pdu) => {
      this.binds += 1;
      const known = pdu.system_id === 'tickets' && pdu.password === 'p@ss';
      session.send(pdu.response({ command_status: known ? 0 : smpp.errors.ESME_RINVPASWD }));
    });
    session.on('submit_sm', (pdu: Pdu) => {
      const { message, udh } = pdu.short_message as { message: string; udh?: Buffer[] };
      const part = udh?.[0] && [...udh[0].subarray(2)];
      const sms = { from: pdu.source_addr, to: pdu.destination_addr, coding: pdu.data_coding, text: message, part };
      const status = this.answer(sms);
      if (status === 0) this.taken.push(sms);
      if (status === 'drop') session.destroy();
      else if (status !== 'silence') session.send(pdu.response({ command_status: status }));
    });
  });

  /** Answers with the SMPP_URL that points a server here. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `smpp://tickets:p%40ss@127.0.0.1:${(this.server.address() as AddressInfo).port}?from=Tickets`;
  }

  sentTo(phone: string): ReceivedSms[] {
    return this.taken.filter(({ to }) => `+${String(to)}` === phone);
  }

  close(): void {
    for (const session of this.server.sessions) session.destroy();
    this.server.close();
  }
}
