import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BackupListItem } from '@/components/backup/BackupListItem';
import { APPEARANCE_OPTIONS } from '@/components/settings/appearanceOptions';
import { CalendarsItem } from '@/components/settings/CalendarsItem';
import { CostSettingsCard } from '@/components/settings/CostSettingsCard';
import { DefaultReminderItem } from '@/components/settings/DefaultReminderItem';
import { OrientationItem } from '@/components/settings/OrientationItem';
import { ListItem } from '@/components/ui/ListItem';
import { NotificationBanner } from '@/components/ui/NotificationBanner';
import { RootHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { useToday } from '@/state/clock';
import { useFormatters } from '@/state/display';
import { useSetting } from '@/state/settings';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const appearance = useSetting('appearance');
  const hasDefaultReminder = useSetting('defaultReminderMinutes') !== null;

  return (
    <ScreenLayout header={<RootHeader title="Settings" />}>
      <CostSettingsCard />

      <SectionTitle title="Calendar" />
      <ListGroup>
        <CalendarsItem />
        <ListItem icon="flag-outline" title="Themes" onPress={() => navigation.navigate('GoalThemes')} />
        <DefaultReminderItem />
        <ListItem
          icon="timer-outline"
          title="Time tracking"
          onPress={() => navigation.navigate('TimeTrackingSettings')}
        />
      </ListGroup>
      {hasDefaultReminder && (
        <NotificationBanner message="Reminders are still saved with your events, and your phone’s calendar app can show them." />
      )}

      <SectionTitle title="Display" />
      <ListGroup>
        <OrientationItem />
        <ListItem
          icon="time-outline"
          title="Date and time"
          value={formatDate(today)}
          onPress={() => navigation.navigate('DateTimeSettings')}
        />
        <ListItem
          icon="color-palette-outline"
          title="Appearance"
          value={APPEARANCE_OPTIONS.find((option) => option.value === appearance)?.label}
          onPress={() => navigation.navigate('AppearanceSettings')}
        />
        <ListItem icon="apps-outline" title="Widgets" onPress={() => navigation.navigate('WidgetHelp')} />
      </ListGroup>

      <SectionTitle title="Your data" />
      <ListGroup>
        <BackupListItem />
        <ListItem
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </ScreenLayout>
  );
}
