import type { ReactNode } from "react";
import { StatusBanner } from "@/components/ui/status-banner";
import { refreshInBackground } from "@/store/actions/refresh";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Renders a banner while the stored account is shown because the last check of it failed. */
export function AccountStatusBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const failure = useAppSelector((state) => state.view.accountFailure);
  const fetchedAt = useAppSelector((state) => state.session.checkedAt);
  const refetch = (): Promise<void> => dispatch(refreshInBackground());
  return <StatusBanner status={{ fetching: false, failure, fetchedAt, refetch }} />;
}
