import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { CoachScreen } from "@/src/components/coach/CoachScreen";
import { HomeScreen } from "@/src/components/home/HomeScreen";
import { LessonsScreen } from "@/src/components/lessons/LessonsScreen";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { ProgressScreen } from "@/src/components/progress/ProgressScreen";

import type { TabParams } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Lessons" component={LessonsScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
