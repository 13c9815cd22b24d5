import type { Server } from 'node:http';
import type { Context } from './context';
import type { Handlers } from './http/handlers';

/** Work that every process repeats. It claims its rows in the database, so that each is done once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(context: Context): Promise<void>;
}

export type Stop = () => Promise<void>;

export interface Feature {
  handlers?: Partial<Handlers>;
  chores?: readonly Chore[];
  /** Starts workers or sockets, before the first request. */
  start?(context: Context, http: Server): Promise<Stop>;
}
