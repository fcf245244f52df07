import { MAX_NOTE_LENGTH } from '@stoopside/domain/limits';
import FormTextField from './FormTextField';

/** The field for a note, terms or a thank-you, which share one length limit. */
export default function NoteField(props) {
  return (
    <FormTextField
      characterLimit={MAX_NOTE_LENGTH}
      multiline
      keyboardType="default"
      autoComplete="off"
      autoCapitalize="sentences"
      returnKeyType="default"
      {...props}
    />
  );
}
