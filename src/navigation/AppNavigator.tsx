import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { listKeys } from "@/domain/collections";
import type { TabName } from "@/domain/settings";
import { settingsApi } from "@/features/settings/queries";
import type { TabParams } from "@/routes";
import { useAppDispatch } from "@/state/hooks";
import { createNavigationTheme } from "@/theme/libraryThemes";
import { createStylesHook, usePalette } from "@/theme/styles";
import { FONTS, PILL_RADIUS, TAB_BAR_HEIGHT } from "@/theme/tokens";

import { NotificationTaps } from "./NotificationTaps";
import { TABS } from "./tabs";
import { TabStack } from "./TabStack";

const Tabs = createBottomTabNavigator<TabParams>();

export const AppNavigator = memo(function AppNavigator({
  initialTab
}: {
  initialTab: TabName;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();

  const theme = useMemo(() => createNavigationTheme(palette), [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        initialRouteName={initialTab}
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
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: "below-icon",
          tabBarLabelStyle: styles.label,
          tabBarIconStyle: styles.icon,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
          tabBarIcon: ({ focused }) => (
            <View style={[styles.icon, focused && styles.activeIcon]}>
              <Icon
                name={TABS[route.name].icon}
                tone={focused ? "accent" : "muted"}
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
      {/* After the navigator, so that its effect runs once navigation is ready. */}
      <NotificationTaps />
    </NavigationContainer>
  );
});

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
  activeIcon: { backgroundColor: palette.accentContainer }
}));
