import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import type { RootStackParams } from '@/navigation/routes';
import { AppearanceSettingsScreen } from '@/screens/AppearanceSettingsScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { CalendarSettingsScreen } from '@/screens/CalendarSettingsScreen';
import { DateTimeSettingsScreen } from '@/screens/DateTimeSettingsScreen';
import { EventDetailScreen } from '@/screens/EventDetailScreen';
import { EventEditorScreen } from '@/screens/EventEditorScreen';
import { FolderEditorScreen } from '@/screens/FolderEditorScreen';
import { GoalThemesScreen } from '@/screens/GoalThemesScreen';
import { InsightsScreen } from '@/screens/InsightsScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { TimeTrackingSettingsScreen } from '@/screens/TimeTrackingSettingsScreen';
import { TodoEditorScreen } from '@/screens/TodoEditorScreen';
import { WidgetHelpScreen } from '@/screens/WidgetHelpScreen';
import { useSetting } from '@/state/settings';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** On iOS a sheet opens behind a modal screen unless that screen has its own provider. */
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <BottomSheetModalProvider>{children}</BottomSheetModalProvider>;
}

export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="GoalThemes" component={GoalThemesScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
          <Stack.Screen name="DateTimeSettings" component={DateTimeSettingsScreen} />
          <Stack.Screen name="AppearanceSettings" component={AppearanceSettingsScreen} />
          <Stack.Screen name="TimeTrackingSettings" component={TimeTrackingSettingsScreen} />
          <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}>
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen name="TodoEditor" component={TodoEditorScreen} />
            <Stack.Screen name="FolderEditor" component={FolderEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
