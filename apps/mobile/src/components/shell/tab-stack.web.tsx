import { Slot } from "expo-router";
import type { ReactNode } from "react";
import { CrashBoundary } from "./crash-boundary";

/** A tab has one screen, which draws its own header, so the browser needs no stack for it. */
export function TabStack(): ReactNode {
  return (
    <CrashBoundary>
      <Slot />
    </CrashBoundary>
  );
}
