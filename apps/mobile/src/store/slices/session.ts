import type { Account, Preferences } from "@dawnwatch/shared/models/account";
import { ENTITLEMENTS, PLAN_GRACE_MS, type Entitlements, type Plan } from "@dawnwatch/shared/plans";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface SessionState {
  account: Account | null;
  /** When the server last confirmed the plan. */
  checkedAt: number;
  /** The check has failed for longer than a plan is trusted without it. */
  lapsed: boolean;
}

const initialState: SessionState = { account: null, checkedAt: 0, lapsed: false };

const planOf = ({ account, lapsed }: SessionState): Plan =>
  account && !lapsed ? account.plan : "free";

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    accountChecked: {
      prepare: (account: Account) => ({
        payload: { account, checkedAt: Date.now(), lapsed: false },
      }),
      reducer: (_state, { payload }: PayloadAction<SessionState>) => payload,
    },
    accountCheckFailed(state, { payload: now }: PayloadAction<number>) {
      state.lapsed = state.account !== null && now - state.checkedAt > PLAN_GRACE_MS;
    },
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences> & { id: string }>) {
      if (state.account?.id === payload.id) Object.assign(state.account, payload);
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectAccount: (state): Account | null => state.account,
    selectPlan: planOf,
    selectEntitlements: (state): Entitlements => ENTITLEMENTS[planOf(state)],
    /** Replies are cut to an account and its plan; a change of either makes a new viewer. */
    selectViewer: (state): string => `${state.account?.id ?? ""}:${planOf(state)}`,
  },
});

export const { accountChecked, accountCheckFailed, preferencesChanged, signedOut } =
  sessionSlice.actions;
export const { selectAccount, selectPlan, selectEntitlements, selectViewer } =
  sessionSlice.selectors;

/** Has each cache drop what the new viewer may not see. */
export const viewerChanged = createAction<Entitlements>("session/viewerChanged");
