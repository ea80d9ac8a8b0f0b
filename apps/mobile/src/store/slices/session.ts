import type { Account, Preferences } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, PLAN_GRACE_MS, type Entitlements, type Plan } from "@dawnwatch/shared/plans";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Failure } from "@/lib/backend/failure";

interface SessionState {
  account: Account | null;
  /** Time of the last successful account check, in epoch milliseconds. */
  checkedAt: number;
  /** True once account checks have failed for longer than `PLAN_GRACE_MS`. */
  graceExpired: boolean;
}

const initialState: SessionState = { account: null, checkedAt: 0, graceExpired: false };

const getEffectivePlan = ({ account, graceExpired }: SessionState): Plan =>
  account && !graceExpired ? account.plan : "free";

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    accountChecked: {
      prepare: (account: Account) => ({
        payload: { account, checkedAt: Date.now(), graceExpired: false },
      }),
      reducer: (_state, { payload }: PayloadAction<SessionState>) => payload,
    },
    accountCheckFailed(state, { payload }: PayloadAction<{ failure: Failure; now: number }>) {
      state.graceExpired = state.account !== null && payload.now - state.checkedAt > PLAN_GRACE_MS;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences> & { id: string }>) {
      if (state.account?.id === payload.id) Object.assign(state.account, payload);
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectAccount: (state): Account | null => state.account,
    selectPlan: getEffectivePlan,
    selectEntitlements: (state): Entitlements => ENTITLEMENTS[getEffectivePlan(state)],
    /** Identifies the account and plan that responses are scoped to. */
    selectViewerKey: (state): string => `${state.account?.id ?? ""}:${getEffectivePlan(state)}`,
  },
});

export const { accountChecked, accountCheckFailed, preferencesChanged, signedOut } =
  sessionSlice.actions;
export const { selectAccount, selectPlan, selectEntitlements, selectViewerKey } =
  sessionSlice.selectors;

/** Tells each cache to drop the data that the new entitlements exclude. */
export const viewerChanged = createAction<Entitlements>("session/viewerChanged");
