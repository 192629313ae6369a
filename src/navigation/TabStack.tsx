import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactNode } from "react";

import { listKeys } from "@/domain/collections";
import type { StackParams, TabParams } from "@/routes";

import { SCREEN_GETTERS } from "./screens";
import { TABS } from "./tabs";

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({ route }: BottomTabScreenProps<TabParams>): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].rootRoute}
      screenOptions={{ headerShown: false }}
    >
      {listKeys(SCREEN_GETTERS).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREEN_GETTERS[name] as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
