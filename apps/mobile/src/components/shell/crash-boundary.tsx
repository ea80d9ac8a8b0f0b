import { Component, type PropsWithChildren, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { SPACE } from "@/constants/theme";
import { goBack } from "@/lib/navigation";

/** Error boundary for one screen. */
export class CrashBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    // No header: on iOS it sets navigation options, which would re-render this boundary in a loop.
    return (
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <Notice
          icon="warning"
          title="This screen stopped working"
          text="Your saved items and settings are safe."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          <Button label="Go back" look="secondary" onPress={goBack} />
        </Notice>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: SPACE.xl },
});
