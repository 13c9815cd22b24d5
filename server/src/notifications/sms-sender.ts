import type { Job } from 'pg-boss';
import smpp from 'smpp';
import type { Context } from '../platform/context';
import type { Outcome, Sender } from './deliver';
import type { Message } from './queues';
import { SmppLink } from './smpp-link';
import { smsParts } from './sms-parts';

const PASSING_TROUBLE = [smpp.errors.ESME_RTHROTTLED, smpp.errors.ESME_RMSGQFUL, smpp.errors.ESME_RSYSERR];
const SMPP_3_4 = 0x34;

/** Sends texts through the gateway at `smpp://user:password@host:port?from=sender`, connecting when it needs to. */
export class SmsSender implements Sender {
  private readonly url: URL;
  private link?: SmppLink;

  constructor(
    url: string,
    private readonly log: Context['log'],
  ) {
    this.url = new URL(url);
  }

  async send(batch: Job<Message>[]): Promise<Map<string, Outcome>> {
    const outcomes = new Map<string, Outcome>(batch.map(({ id }) => [id, 'outage']));
    try {
      const link = await this.boundLink();
      for (const job of batch) outcomes.set(job.id, await this.submit(link, job));
    } catch (err) {
      this.log.warn({ err }, 'The SMS gateway did not take a text');
    }
    return outcomes;
  }

  async close(): Promise<void> {
    await this.link?.ask('unbind').catch(() => undefined);
    this.link?.end();
  }

  private async boundLink(): Promise<SmppLink> {
    if (this.link && !this.link.ended) return this.link;
    const link = new SmppLink(this.url.href);
    const status = await link.ask('bind_transmitter', {
      system_id: decodeURIComponent(this.url.username),
      password: decodeURIComponent(this.url.password),
      interface_version: SMPP_3_4,
    });
    if (status !== 0) {
      link.end();
      throw new Error(`The SMS gateway refused the user and password in SMPP_URL, with status ${status}.`);
    }
    return (this.link = link);
  }

  private async submit(link: SmppLink, { id, data: { to, title, body } }: Job<Message>): Promise<Outcome> {
    const from = this.url.searchParams.get('from')?.trim();
    const route = { ...addressFields('dest', to), ...(from && addressFields('source', from)) };
    // Taken from the job, so that the phone joins a retry's parts with those that it already has.
    const reference = Number.parseInt(id.slice(-2), 16);
    for (const part of smsParts(`${title}\n${body}`, reference)) {
      const status = await link.ask('submit_sm', { ...route, ...part });
      if (status === 0) continue;
      this.log.warn({ status }, 'The SMS gateway turned a text down');
      return PASSING_TROUBLE.includes(status) ? 'outage' : 'refused';
    }
    return 'sent';
  }
}

/** SMPP wants each address's kind: an international number without its plus, or a name. */
function addressFields(side: 'source' | 'dest', address: string): object {
  const digits = /^\+?(\d+)$/.exec(address)?.[1];
  return {
    [side === 'dest' ? 'destination_addr' : 'source_addr']: digits ?? address,
    [`${side}_addr_ton`]: digits ? 1 : 5,
    [`${side}_addr_npi`]: digits ? 1 : 0,
  };
}
