import type { ParsedInput, RouteName, RouteOutput } from '@/contract/routes';
import type { Scope } from '@/server/http/scope';
import type { ChangeSignal } from './change-signal';
import type { Store } from './store';

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

export interface HandlerContext<Input> {
  store: Store;
  changeSignal: ChangeSignal;
  input: Input;
  /** Undefined on a public route. */
  scope: Scope;
  file?: UploadedFile;
}

/** Nothing rolls back, so a handler throws its refusals before it changes the store. */
export type Handlers = {
  [Name in RouteName]?: (
    context: HandlerContext<ParsedInput<Name>>,
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};
