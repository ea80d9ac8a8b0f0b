import type { ReactNode } from "react";
import { OnboardingCards } from "@/components/onboarding/onboarding-cards";
import { useAppDispatch } from "@/store/hooks";
import { deviceChanged } from "@/store/slices/device";

export default function OnboardingRoute(): ReactNode {
  const dispatch = useAppDispatch();
  return <OnboardingCards onContinue={() => dispatch(deviceChanged({ onboarded: true }))} />;
}
