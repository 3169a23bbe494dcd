import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Separator, Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';

import { NotesField } from './NotesField';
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
      <NotesField control={control} />
    </Surface>
  );
}
