import type { IncomingHttpHeaders } from 'node:http';
import type { z } from 'zod';
import type { Route, RouteTable } from '@/contract/route';
import type { Db, Transaction } from '../db/database';
import type { Services } from '../services';
import type { Scope } from './scope';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

interface BaseContext<Definition extends Route> {
  input: z.output<Definition['input']>;
  scope: Definition['access'] extends 'public' ? undefined : Scope;
  services: Services;
}

interface ManualContext<Definition extends Route> extends BaseContext<Definition> {
  db: Db;
  /** The request's one idempotent transaction: on a retry it returns the first result, through JSON. */
  runTransaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  file: Definition extends { maxUploadBytes: number } ? UploadedFile : undefined;
  request: {
    ip: string;
    headers: IncomingHttpHeaders;
    rawBody: Buffer | undefined;
    onClose(listener: () => void): void;
  };
}

type Output<Definition extends Route> = Promise<z.output<Definition['output']>>;

/** A GET handler receives `db`; any other runs inside the transaction `tx`. */
type AutomaticHandler<Definition extends Route> = (
  context: BaseContext<Definition> & (Definition['method'] extends 'GET' ? { db: Db } : { tx: Transaction }),
) => Output<Definition>;

/** For a route with slow work or an outside call before or after its transaction. */
interface ManualHandler<Definition extends Route> {
  handleManually(context: ManualContext<Definition>): Output<Definition>;
}

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: AutomaticHandler<Table[Name]> | ManualHandler<Table[Name]>;
};
