import {
  contract,
  type CallName,
  type CallOutput,
  type Contract,
  type ParsedInput,
} from "@dawnwatch/shared/contract";
import type { User } from "@dawnwatch/shared/models/account";
import { admitCaller, type Caller } from "./callers";
import type { Context } from "./context";
import { inputRefusal } from "./refusals";

type CallerOf<Name extends CallName> = Caller & {
  address: string;
} & (Contract[Name]["needsSession"] extends true ? { user: User } : unknown);

export type CallHandler<Name extends CallName> = (
  ctx: Context,
  input: ParsedInput<Name>,
  caller: CallerOf<Name>,
) => Promise<CallOutput<Name>>;

export interface CallRequest {
  data: unknown;
  uid: string | undefined;
  /** The caller's network address, for rate limits. */
  address: string;
}

/** Holds a call to its contract (session, plan, input) before its handler sees it. */
export async function answerCall<Name extends CallName>(
  ctx: Context,
  name: Name,
  loadHandler: () => Promise<CallHandler<Name>>,
  { data, uid, address }: CallRequest,
): Promise<CallOutput<Name>> {
  const [caller, handler] = await Promise.all([
    admitCaller(ctx, uid, contract[name]),
    loadHandler(),
  ]);
  const input = contract[name].input.safeParse(data ?? {});
  if (!input.success) throw inputRefusal(input.error);
  return handler(ctx, input.data as ParsedInput<Name>, { ...caller, address } as CallerOf<Name>);
}
