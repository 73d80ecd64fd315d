import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useReducedMotion } from "react-native-reanimated"

import { MemoEditorScreen } from "@/components/memos/MemoEditorScreen"
import { MemosScreen } from "@/components/memos/MemosScreen"
import { NearbyScreen } from "@/components/nearby/NearbyScreen"
import { PlaceEditorScreen } from "@/components/places/PlaceEditorScreen"
import { PlacesScreen } from "@/components/places/PlacesScreen"
import { LanguageScreen } from "@/components/settings/LanguageScreen"
import { SettingsScreen } from "@/components/settings/SettingsScreen"
import type { RootStackParamList, TabParamList } from "@/lib/navigation/routes"
import { useColors } from "@/lib/theme/colors"

import { TabBar } from "./TabBar"

// getComponent defers the evaluation of a screen's modules until the screen first opens.
const Stack = createNativeStackNavigator<RootStackParamList>()
const Tabs = createBottomTabNavigator<TabParamList>()

function TabNavigator(): ReactNode {
  const { t } = useTranslation()
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}
      tabBar={props => <TabBar {...props} />}
    >
      <Tabs.Screen name="Nearby" component={NearbyScreen} />
      <Tabs.Screen name="Memos" getComponent={() => MemosScreen} />
      <Tabs.Screen name="Places" getComponent={() => PlacesScreen} />
    </Tabs.Navigator>
  )
}

export function RootNavigator(): ReactNode {
  const { background, card } = useColors()
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card } }
  const animation = useReducedMotion() ? "fade" : "default"

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
        <Stack.Group screenOptions={{ presentation: "modal" }}>
          <Stack.Screen name="MemoEditor" getComponent={() => MemoEditorScreen} />
          <Stack.Screen name="PlaceEditor" getComponent={() => PlaceEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
