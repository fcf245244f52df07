import { useController } from 'react-hook-form';
import { TextField } from '../ui';

/** A TextField bound to the field `name` of a form's `control`. */
export default function FormTextField({ control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
