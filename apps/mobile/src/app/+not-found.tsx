import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen title="Not found">
      <Notice
        icon="search"
        title="There is nothing at this link"
        text="It may have been cut short or mistyped."
      >
        <Button label="Go to Today" onPress={() => router.dismissTo("/")} />
      </Notice>
    </Screen>
  );
}
