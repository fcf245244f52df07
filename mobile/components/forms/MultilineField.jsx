import { MAX_NOTE_LENGTH } from '@stoopside/domain/limits';
import FormTextField from './FormTextField';

/** `characterLimit` defaults to the one that notes, terms and thank-yous share. */
export default function MultilineField(props) {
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
