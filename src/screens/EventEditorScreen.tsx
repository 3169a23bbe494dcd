import { useState, type ReactNode } from 'react';

import {
  createDraftSource,
  createEventSource,
  type EditorSource,
} from '@/components/events/editor/editorSource';
import { EventEditor } from '@/components/events/editor/EventEditor';
import { UnavailableEvent } from '@/components/events/UnavailableEvent';
import { BackHeader } from '@/components/ui/ScreenHeader';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import type { OccurrenceReference } from '@/domain/calendarEvent';
import type { EventDraft, RootScreenProps } from '@/navigation/routes';
import { useAppContext } from '@/state/appContext';
import { useEventDetails } from '@/state/events/eventDetails';

function NewEventEditor({ draft }: { draft: EventDraft }): ReactNode {
  const context = useAppContext();
  const [source] = useState(() => createDraftSource(context, draft));
  return <EventEditor source={source} />;
}

function StoredEventEditor({ reference }: { reference: OccurrenceReference }): ReactNode {
  const context = useAppContext();
  const { details, isError, isFetching } = useEventDetails(reference);
  // Only the first current read fills the form, so that a later one never replaces the user's input.
  const [source, setSource] = useState<EditorSource | null>(null);
  if (details && !isFetching && !source) setSource(createEventSource(context, details));

  if (source) return <EventEditor source={source} isMissing={details === null} />;
  return (
    <ScreenLayout header={<BackHeader title="Edit event" />}>
      <UnavailableEvent isMissing={details === null} isError={isError} />
    </ScreenLayout>
  );
}

export function EventEditorScreen({ route: { params } }: RootScreenProps<'EventEditor'>): ReactNode {
  return 'draft' in params ? (
    <NewEventEditor draft={params.draft} />
  ) : (
    <StoredEventEditor reference={params.reference} />
  );
}
