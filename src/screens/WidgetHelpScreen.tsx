import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { CalendarAccessBanner } from '@/components/ui/CalendarAccessBanner';
import { ListItem } from '@/components/ui/ListItem';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ListGroup } from '@/components/ui/Surface';
import { AddWidgetSteps } from '@/components/widgets/AddWidgetSteps';
import { WidgetGallery } from '@/components/widgets/WidgetGallery';

export function WidgetHelpScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenLayout header={<BackHeader title="Widgets" />}>
      <CalendarAccessBanner message="Widgets need it to show your events." />
      <SectionTitle title="Add a widget" />
      <AddWidgetSteps />
      <SectionTitle title="Three to choose from" />
      <WidgetGallery />
      <SectionTitle title="Good to know" />
      <ListGroup>
        <ListItem
          icon="eye-outline"
          title="Choose calendars"
          subtitle="Hidden calendars and tracked time stay off your widgets."
          onPress={() => navigation.navigate('CalendarSettings')}
        />
        <ListItem
          icon="refresh-outline"
          title="Staying up to date"
          subtitle="Changes made in other apps can take a while to appear. Open Hourworth to bring them in right away."
        />
      </ListGroup>
    </ScreenLayout>
  );
}
