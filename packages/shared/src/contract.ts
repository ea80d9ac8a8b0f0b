import type { z } from "zod";
import { accountCalls } from "./calls/accounts";
import { alertCalls } from "./calls/alerts";
import { contentCalls } from "./calls/content";

/** Every callable: its input, its output and who may call it. Types the server and the app alike. */
export const contract = { ...contentCalls, ...accountCalls, ...alertCalls };

export type Contract = typeof contract;
export type CallName = keyof Contract;
export type CallInput<Name extends CallName> = z.input<Contract[Name]["input"]>;
export type ParsedInput<Name extends CallName> = z.output<Contract[Name]["input"]>;
export type CallOutput<Name extends CallName> = z.output<Contract[Name]["output"]>;

export const CALL_NAMES = Object.keys(contract) as CallName[];

/** The `details` of a refused call. The client SDK alters `error.message`, so this one is shown. */
export interface RefusalDetails {
  message: string;
  /** The input field at fault. */
  field?: string;
  /** On a plan refusal: the plan that would have been let in. */
  leastPlan?: Contract[CallName]["leastPlan"];
}
