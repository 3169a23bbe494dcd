import { Fragment, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup, Surface } from '@/components/ui/Surface';
import { spacing } from '@/constants/tokens';

const IOS_BACKUP_ITEMS: ListItemProps[] = [
  {
    icon: 'cloud-outline',
    title: 'Backups of your iPhone',
    subtitle:
      'An iCloud or computer backup includes your todos, themes and settings, and the events on your widgets. You can leave Hourworth out in your iCloud settings.',
  },
];

const ANDROID_BACKUP_ITEMS: ListItemProps[] = [
  {
    icon: 'cloud-offline-outline',
    title: 'Not in your Google backup',
    subtitle: 'Android’s cloud backup leaves Hourworth out. Save a backup file in case you lose this phone.',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'Moving to a new phone',
    subtitle: 'A direct phone-to-phone transfer may copy your todos, themes and settings.',
  },
];

const SECTIONS: { title: string; items: ListItemProps[] }[] = [
  {
    title: 'On this phone',
    items: [
      {
        icon: 'checkmark-circle-outline',
        title: 'Todos, themes and settings',
        subtitle: 'Kept in the app, along with your hourly value. Deleting the app deletes them.',
      },
      {
        icon: 'calendar-clear-outline',
        title: 'Events',
        subtitle:
          'Kept in your phone’s calendars. A calendar that belongs to an account syncs as it always has.',
      },
      {
        icon: 'notifications-outline',
        title: 'Widgets and reminders',
        subtitle: 'Made on the phone. Anyone who sees your home or lock screen may see their titles.',
      },
    ],
  },
  {
    title: 'Only when you ask',
    items: [
      {
        icon: 'timer-outline',
        title: 'Tracking an event',
        subtitle: 'Its times and its title or notes go to the time-tracking app that you chose.',
      },
      { icon: 'link-outline', title: 'Opening a link', subtitle: 'Your browser loads the page.' },
      {
        icon: 'archive-outline',
        title: 'Saving a backup',
        subtitle: 'The file goes where you send it. It isn’t encrypted.',
      },
    ],
  },
  { title: 'System backups', items: Platform.OS === 'android' ? ANDROID_BACKUP_ITEMS : IOS_BACKUP_ITEMS },
];

export function PrivacyScreen(): ReactNode {
  return (
    <ScreenLayout header={<BackHeader title="Privacy" />}>
      <Surface isPadded style={styles.summary}>
        <Icon name="shield-checkmark-outline" size="xl" tone="cost" />
        <View style={styles.summaryText}>
          <AppText role="heading" variant="title">
            Your time is your business
          </AppText>
          <AppText tone="mutedText">
            Hourworth has no account, no ads, no analytics and no server. Nothing you enter is sent to us.
          </AppText>
        </View>
      </Surface>
      {SECTIONS.map(({ title, items }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <ListGroup>
            {items.map((item) => (
              <View key={item.title} accessible style={styles.item}>
                <ListItem {...item} />
              </View>
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  item: { paddingVertical: spacing.xs },
  summaryText: { gap: spacing.xs },
});
