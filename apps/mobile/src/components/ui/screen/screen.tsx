import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import type { Call, CallStatus } from "@/hooks/use-call";
import type { HeaderProps } from "../header/header-start";
import { Column } from "../layout";
import { NoData } from "../no-data";
import { StatusBanner } from "../status-banner";
import { ScreenFrame } from "./screen-frame";

export function Screen({
  children,
  ...frame
}: PropsWithChildren<HeaderProps & { status?: CallStatus }>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {(scrolling, largeTitle) => (
        <ScrollView {...scrolling}>
          <Column gap="md">
            {largeTitle}
            {children}
          </Column>
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

interface DataScreenProps<Data> extends HeaderProps {
  call: Call<Data>;
  children(data: Data): ReactNode;
}

/** A screen around one call, with its loading, failed and offline states. */
export function DataScreen<Data>({
  call,
  children,
  ownHeading,
  ...header
}: DataScreenProps<Data>): ReactNode {
  return (
    <Screen
      {...header}
      ownHeading={ownHeading && (call.data !== undefined || !call.failure)}
      status={call}
    >
      {call.data === undefined ? (
        <NoData status={call} />
      ) : (
        <>
          <StatusBanner status={call} />
          {children(call.data)}
        </>
      )}
    </Screen>
  );
}
