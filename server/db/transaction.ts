import type { RecordEvent } from '../models/activity/events';
import type { Actor } from './actor';
import type { AccountsDb, Connection, Db } from './connection';

/** What a function takes when it works with either of the two kinds of rights below. */
export interface AnyTx {
  db: Db;
  actor: Actor;
  /** Says what has happened. Its Activity and notices are written just before the commit. */
  emit(event: RecordEvent): void;
}

/** A request's transaction, with the rights of the signed-in user. */
export interface Tx extends AnyTx {
  asEffects(ownerId: string): EffectsTx;
  asAccounts(): AccountsDb;
}

/** The same transaction, with the right to all of one owner's records, whatever the user may see. */
export interface EffectsTx extends AnyTx {
  ownerId: string;
}

export type Publisher = (tx: Tx, events: RecordEvent[]) => Promise<void>;

/** Runs `work` in the role that the connection has now, and then publishes the events that it emitted. */
export async function actAs<Result>(
  connection: Connection,
  actor: Actor,
  publish: Publisher,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const events: RecordEvent[] = [];
  const emit = (event: RecordEvent): void => void events.push(event);
  const tx: Tx = {
    db: connection.dbAs(connection.role),
    actor,
    emit,
    asEffects: (ownerId) => ({ db: connection.dbAs('yardline_effects', ownerId), actor, emit, ownerId }),
    asAccounts: () => connection.accountsDb(),
  };
  const result = await work(tx);
  await publish(tx, events);
  return result;
}
