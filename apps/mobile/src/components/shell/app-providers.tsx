import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Provider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { ClockProvider } from "@/contexts/clock";
import { ServicesContext } from "@/contexts/services";
import type { Services } from "@/lib/services";
import { createAppStore } from "@/store/create-store";

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [{ store, persistor }] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <ClockProvider>{children}</ClockProvider>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
