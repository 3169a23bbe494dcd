import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Separator, Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';

import { RepeatLikeParentSwitch } from './RepeatLikeParentSwitch';
import type { TodoFieldProps } from './todoControl';

interface TextFieldsProps extends TodoFieldProps {
  isNew: boolean;
  onSubmit: () => void;
}

export function TextFields({ control, isNew, onSubmit }: TextFieldsProps): ReactNode {
  const {
    field: { ref: titleRef, value: title, onChange: setTitle },
    fieldState: { error: titleError },
  } = useController({ control, name: 'title' });
  const {
    field: { ref: notesRef, value: notes, onChange: setNotes },
    fieldState: { error: notesError },
  } = useController({ control, name: 'notes' });

  return (
    <Surface>
      <TextField
        ref={titleRef}
        label="Title"
        placeholder="What needs doing?"
        variant="heading"
        value={title}
        error={titleError?.message}
        autoFocus={isNew}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={setTitle}
        onSubmitEditing={isNew ? onSubmit : undefined}
      />
      <RepeatLikeParentSwitch control={control} />
      <Separator />
      <TextField
        ref={notesRef}
        label="Notes"
        placeholder="Add notes or links"
        value={notes}
        error={notesError?.message}
        multiline
        onChangeText={setNotes}
      />
    </Surface>
  );
}
