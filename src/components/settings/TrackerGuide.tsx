import type { ReactNode } from 'react';

import { ListItem } from '@/components/ui/ListItem';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SettingsNote } from '@/components/ui/SettingsNote';
import { ListGroup } from '@/components/ui/Surface';

export function TrackerGuide(): ReactNode {
  return (
    <>
      <SectionTitle title="How tracked time gets here" />
      <ListGroup>
        <ListItem
          icon="sync-outline"
          title="From your time tracker"
          subtitle="If your tracker can save its entries to a calendar, or offers a calendar feed to subscribe to, add that calendar to this phone. Then set its role to Tracked time."
        />
        <ListItem
          icon="create-outline"
          title="From Hourworth"
          subtitle="Open an event and choose “Record here”. The record goes to your tracked calendar, which is created the first time."
        />
      </ListGroup>
      <SettingsNote>
        Hourworth can’t read another app’s entries directly. It sees only the ones that reach a calendar.
      </SettingsNote>
    </>
  );
}
