import { router } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";

export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  return (
    <Row wrap gap="lg" style={styles.links}>
      {children}
      <Button label="Terms" look="plain" onPress={() => router.push("/terms")} />
      <Button label="Privacy" look="plain" onPress={() => router.push("/privacy")} />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", rowGap: 0 },
});
