import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { TabParams, TodoStackParams } from '@/navigation/routes';
import { CalendarScreen } from '@/screens/CalendarScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TodoListScreen } from '@/screens/TodoListScreen';
import { TodosHomeScreen } from '@/screens/TodosHomeScreen';

import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const TodoStack = createNativeStackNavigator<TodoStackParams>();

function TodoNavigator(): ReactNode {
  return (
    <TodoStack.Navigator screenOptions={{ headerShown: false }}>
      <TodoStack.Screen name="TodosHome" component={TodosHomeScreen} />
      <TodoStack.Screen name="TodoList" component={TodoListScreen} />
    </TodoStack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Todos" component={TodoNavigator} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
