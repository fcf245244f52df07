import { MAX_TITLE_LENGTH } from '@stoopside/domain/limits';
import { FormTextField } from '../common';

export default function TitleField(props) {
  return (
    <FormTextField
      name="title"
      characterLimit={MAX_TITLE_LENGTH}
      keyboardType="default"
      autoComplete="off"
      autoCapitalize="sentences"
      returnKeyType="done"
      {...props}
    />
  );
}
