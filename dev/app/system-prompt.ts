import { Alert } from "react-native";

/** Stands in for a sheet that the store or the system would show. Gives the chosen label's key. */
export function systemPrompt<Answer extends string>(
  title: string,
  message: string,
  labels: Record<Answer, string>,
): Promise<Answer> {
  return new Promise((resolve) => {
    const buttons = (Object.keys(labels) as Answer[]).map((answer) => ({
      text: labels[answer],
      onPress: () => resolve(answer),
    }));
    Alert.alert(title, message, buttons);
  });
}
