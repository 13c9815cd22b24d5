import type { CallAnswer, CallName } from '@ticket-inventory/core';
import type { Context, Unit } from '../platform/context';
import type { Actor, Call, Handler, Handlers } from '../platform/http/handlers';

/** Makes one of the API's calls as the owner, inside the caller's transaction, as if it were the time `at`. */
export type Play = <Name extends CallName>(
  at: Date,
  name: Name,
  input: Partial<Pick<Call<Name>, 'params' | 'body'>>,
) => Promise<CallAnswer<Name>>;

export function player(unit: Unit, handlers: Partial<Handlers>, actor: Actor): Play {
  return <Name extends CallName>(at: Date, name: Name, input: object) => {
    const transact: Context['transact'] = (work) => work({ ...unit, now: at });
    const call = {
      ...input,
      actor,
      commit: transact,
      context: { ...unit.context, db: unit.tx, now: () => at, transact },
    };
    return (handlers[name] as Handler<Name>)(call as unknown as Call<Name>) as Promise<CallAnswer<Name>>;
  };
}
