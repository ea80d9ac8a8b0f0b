import { useState } from "react";
import { View } from "react-native";

// Animations end at once. The library's own mock loads all of its 300 modules in every test file.

export default { View, createAnimatedComponent: (component) => component };

export function useSharedValue(initialValue) {
  const [sharedValue] = useState(() => {
    let value = initialValue;
    return { get: () => value, set: (nextValue) => (value = nextValue) };
  });
  return sharedValue;
}

export const useAnimatedStyle = (getStyle) => getStyle();
export const useEvent = () => undefined;
export const useReducedMotion = () => true;
export const withTiming = (targetValue) => targetValue;
