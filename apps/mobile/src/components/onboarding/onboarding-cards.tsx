import { Image } from "expo-image";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  Directions,
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type FlingGesture,
} from "react-native-gesture-handler";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button, BUTTON_HEIGHT } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Heading, Text } from "@/components/ui/text";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import alertsArt from "../../../assets/onboarding-alerts.svg";
import briefingArt from "../../../assets/onboarding-briefing.svg";
import patchArt from "../../../assets/onboarding-patch.svg";

const CARDS = [
  {
    art: briefingArt,
    title: "Five minutes, every morning",
    text: "What happened in cybersecurity, each event once, the most important first.",
  },
  {
    art: patchArt,
    title: "Know what to patch first",
    text: "See which flaws attackers exploit today, and which they are likely to next.",
  },
  {
    art: alertsArt,
    title: "Hear when it concerns you",
    text: "Follow your suppliers and your sector. One alert for each story, never a flood.",
  },
] as const;

export function OnboardingCards({ onContinue }: { onContinue(): void }): ReactNode {
  const { colors } = useTheme();
  const [cardIndex, setCardIndex] = useState(0);
  const { art, title, text } = CARDS[cardIndex] ?? CARDS[0];
  const lastIndex = CARDS.length - 1;
  const moveByCards = (offset: number): void =>
    setCardIndex(Math.min(lastIndex, Math.max(0, cardIndex + offset)));
  const createSwipeGesture = (direction: Directions, offset: number): FlingGesture =>
    Gesture.Fling()
      .runOnJS(true)
      .direction(direction)
      .onStart(() => moveByCards(offset));

  return (
    <GestureHandlerRootView>
      <SafeAreaView role="main" style={styles.screen}>
        <ScrollView contentContainerStyle={styles.page}>
          <Row wrap style={styles.top}>
            <Text variant="heading" color="accent">
              Dawnwatch
            </Text>
            {cardIndex < lastIndex && (
              <Button label="Skip" look="plain" onPress={() => moveByCards(lastIndex)} />
            )}
          </Row>
          <GestureDetector
            touchAction="pan-y"
            gesture={Gesture.Race(
              createSwipeGesture(Directions.LEFT, 1),
              createSwipeGesture(Directions.RIGHT, -1),
            )}
          >
            <View collapsable={false} aria-live="polite" style={styles.card}>
              <View aria-hidden>
                <Image source={art} transition={200} draggable={false} style={styles.art} />
              </View>
              <Heading level={1} variant="title" centered>
                {title}
              </Heading>
              <Text variant="row" color="muted" centered>
                {text}
              </Text>
              <Row
                accessible
                role="img"
                aria-label={`Card ${cardIndex + 1} of ${CARDS.length}`}
                style={styles.dots}
              >
                {CARDS.map((_, index) => (
                  <View
                    key={index}
                    style={[
                      styles.dot,
                      { backgroundColor: index === cardIndex ? colors.accent : colors.line },
                    ]}
                  />
                ))}
              </Row>
            </View>
          </GestureDetector>
          <Column gap="sm">
            {cardIndex < lastIndex ? (
              <Button label="Next" onPress={() => moveByCards(1)} />
            ) : (
              <Button label="Sign in / Create account" onPress={() => router.push("/sign-in")} />
            )}
            <Button label="Continue free" look="plain" onPress={onContinue} />
          </Column>
        </ScrollView>
      </SafeAreaView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { ...COLUMN, maxWidth: 460, flexGrow: 1, padding: SPACE.lg, gap: SPACE.lg },
  top: { justifyContent: "space-between", alignContent: "center", minHeight: BUTTON_HEIGHT },
  card: { flexGrow: 1, justifyContent: "center", gap: SPACE.md },
  art: { width: "100%", aspectRatio: 4 / 3, marginBottom: SPACE.md, borderRadius: RADIUS.sheet },
  dots: { justifyContent: "center", marginTop: SPACE.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
