import { useState, type ReactNode } from 'react';

import { LinkTemplateForm } from '@/components/events/tracking/LinkTemplateForm';
import { useOpenCompanionStore } from '@/components/events/tracking/useCompanionHandOff';
import { TrackerGuide } from '@/components/settings/TrackerGuide';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsNote } from '@/components/ui/SettingsNote';
import { ListGroup } from '@/components/ui/Surface';
import { DEFAULT_COMPANION } from '@/domain/events/companionLink';
import { getCalendarRole } from '@/domain/visibleEvent';
import type { RootScreenProps } from '@/navigation/routes';
import { useCalendarAccess } from '@/state/calendarAccess';
import { useSetting, useUpdateSettings } from '@/state/settings';

export function TimeTrackingSettingsScreen({
  navigation,
}: RootScreenProps<'TimeTrackingSettings'>): ReactNode {
  const template = useSetting('companionLinkTemplate');
  const calendarRoles = useSetting('calendarRoles');
  const updateSettings = useUpdateSettings();
  const { calendars } = useCalendarAccess();
  const openCompanionStore = useOpenCompanionStore();
  const [isCustom, setIsCustom] = useState(template !== null);
  const trackedTitles = calendars
    .filter(({ id }) => getCalendarRole(calendarRoles, id) === 'tracked')
    .map(({ title }) => title);

  function selectDefaultCompanion(): void {
    if (updateSettings({ companionLinkTemplate: null })) setIsCustom(false);
  }

  return (
    <ScreenLayout header={<BackHeader title="Time tracking" />}>
      <SectionTitle title="Companion app" />
      <ListGroup role="radiogroup">
        <ListItem
          title={DEFAULT_COMPANION.name}
          subtitle="Needs no set-up"
          icon="timer-outline"
          role="radio"
          isChecked={!isCustom}
          onPress={selectDefaultCompanion}
        />
        <ListItem
          title="Another app"
          subtitle="Any tracker that opens from a link"
          icon="link-outline"
          role="radio"
          isChecked={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </ListGroup>
      <LinkTemplateForm isVisible={isCustom} />
      <SettingsNote>
        When you track an event, its times and notes go to that app, which may store them online. Hourworth
        only opens the link.
      </SettingsNote>
      {!isCustom && (
        <ListGroup>
          <ListItem
            title={`Get ${DEFAULT_COMPANION.name}`}
            icon="download-outline"
            trailing={<Icon name="open-outline" size="sm" tone="mutedText" />}
            onPress={openCompanionStore}
          />
        </ListGroup>
      )}
      <SectionTitle title="Tracked records" />
      <ListGroup>
        <ListItem
          title="Tracked calendars"
          subtitle={trackedTitles.join(', ') || 'None yet'}
          icon="calendar-clear-outline"
          onPress={() => navigation.navigate('CalendarSettings', { mode: 'roles' })}
        />
      </ListGroup>
      <TrackerGuide />
    </ScreenLayout>
  );
}
