import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { listKeys } from "@/domain/collections";
import { settingsApi } from "@/features/settings/queries";
import type { TabParams } from "@/routes";
import { useAppDispatch, useSetting } from "@/state/hooks";
import { createNavigationTheme } from "@/theme/libraryThemes";
import { createStylesHook, usePalette } from "@/theme/styles";
import { FONTS, PILL_RADIUS, TAB_BAR_HEIGHT } from "@/theme/tokens";

import { TABS } from "./tabs";
import { TabStack } from "./TabStack";
import { useNotificationTaps } from "./useNotificationTaps";

const Tabs = createBottomTabNavigator<TabParams>();

export function AppNavigator(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const lastTab = useSetting("lastTab");
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);

  const navigator = useNavigationContainerRef<TabParams>();
  const [isReady, setIsReady] = useState(false);
  useNotificationTaps(navigator, isReady);

  return (
    <NavigationContainer
      ref={navigator}
      onReady={() => setIsReady(true)}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        initialRouteName={lastTab}
        screenListeners={({ route }) => ({
          tabPress: () =>
            dispatch(
              settingsApi.endpoints.saveLastTab.initiate(route.name, { track: false })
            )
        })}
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarAccessibilityLabel: route.name,
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: palette.quiet,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarIconStyle: styles.icon,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
          tabBarIcon: ({ focused }) => (
            <View style={[styles.icon, focused && styles.activeIcon]}>
              <Icon
                name={TABS[route.name].icon}
                tone={focused ? "accent" : "quiet"}
                size={22}
              />
            </View>
          )
        })}
      >
        {listKeys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const useStyles = createStylesHook((palette) => ({
  label: {
    marginTop: 2,
    fontFamily: FONTS.semibold,
    fontWeight: "normal",
    fontSize: 11,
    lineHeight: 16
  },
  icon: {
    alignItems: "center",
    justifyContent: "center",
    width: 52,
    height: 30,
    borderRadius: PILL_RADIUS
  },
  activeIcon: { backgroundColor: palette.wash }
}));
