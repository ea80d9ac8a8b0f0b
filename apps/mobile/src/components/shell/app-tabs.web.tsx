import {
  TabRouter,
  unstable_createStandardRouterNavigator,
  type NavigatorContentProps,
} from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TabBar } from "./tab-bar";

/** Mounts a tab on its first visit and keeps it, with its scroll position. */
function TabScreens({ state, descriptors }: NavigatorContentProps<object>): ReactNode {
  const focusedRoute = state.routes[state.index];
  const [visitedKeys, setVisitedKeys] = useState([focusedRoute?.key]);
  if (!visitedKeys.includes(focusedRoute?.key)) setVisitedKeys([...visitedKeys, focusedRoute?.key]);
  const visitedRoutes = state.routes.filter(({ key }) => visitedKeys.includes(key));

  return (
    <>
      {visitedRoutes.map((route) => (
        <View key={route.key} style={route === focusedRoute ? styles.focused : styles.hidden}>
          {descriptors[route.key]?.render()}
        </View>
      ))}
      <TabBar focusedName={focusedRoute?.name} />
    </>
  );
}

export const AppTabs = unstable_createStandardRouterNavigator(TabScreens, TabRouter);

const styles = StyleSheet.create({
  focused: { flex: 1 },
  hidden: { display: "none" },
});
