import type { PropsWithChildren, ReactNode } from "react";
import { Provider } from "react-redux";
import { ClockProvider } from "@/contexts/clock";
import { ServicesContext } from "@/contexts/services";
import { AppThemeProvider } from "@/contexts/theme";
import type { Services } from "@/lib/services";
import type { AppStore } from "@/store/create-store";
import { useAppSelector } from "@/store/hooks";
import { selectHasLaunchState } from "@/store/root-reducer";

export function AppProviders({
  services,
  store,
  children,
}: PropsWithChildren<{ services: Services; store: AppStore }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <RehydrationGate>
          <AppThemeProvider>
            <ClockProvider>{children}</ClockProvider>
          </AppThemeProvider>
        </RehydrationGate>
      </Provider>
    </ServicesContext>
  );
}

/** Unlike redux-persist's PersistGate, it does not wait for the offline set. */
function RehydrationGate({ children }: PropsWithChildren): ReactNode {
  return useAppSelector(selectHasLaunchState) ? children : null;
}
