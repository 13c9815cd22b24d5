import { failureBody } from '@ticket-inventory/core';
import { t } from '@/i18n';

interface FailureDetails {
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
  current?: unknown;
}

/** Why a call did not succeed. Its message can be shown as it is. */
export class CallFailure extends Error {
  /** Zero when no answer came; the code is then `unreachable` or `slow`. */
  readonly status: number;
  readonly code: string;
  /** A message for each refused field. */
  readonly fields: Record<string, string>;
  /** The server's copy of the record, on a conflict. */
  readonly current: unknown;

  constructor({ status, code, message, fields = {}, current }: FailureDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.current = current;
  }

  /** The server gave no verdict, so a write may or may not have been applied: repeat it with the same key. */
  get inconclusive(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'unexpected';
  }
}

export function noAnswer(code: 'unreachable' | 'slow'): CallFailure {
  return new CallFailure({ status: 0, code, message: t(`common.failure.${code}`) });
}

export function tooLarge(): CallFailure {
  return new CallFailure({ status: 413, code: 'too_large', message: t('common.failure.tooLarge') });
}

export function refusal(status: number, body: unknown): CallFailure {
  const error = failureBody.safeParse(body).data?.error;
  if (!error) return new CallFailure({ status, code: 'unexpected', message: t('common.failure.unexpected') });
  const notAllowed = status === 403 ? { message: t('common.failure.notAllowed') } : {};
  return new CallFailure({ status, ...error, ...notAllowed });
}
