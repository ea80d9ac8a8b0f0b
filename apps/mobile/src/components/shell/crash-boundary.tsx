import { Component, type PropsWithChildren, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { goBack } from "@/lib/navigation";

/** Keeps a crash to the screen that it happened in. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen title="Sorry">
        <Notice
          icon="warning"
          title="This screen stopped working"
          text="Your saved items and settings are safe."
        >
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
          <Button label="Go back" look="secondary" onPress={goBack} />
        </Notice>
      </Screen>
    );
  }
}
