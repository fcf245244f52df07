import { zodResolver } from '@hookform/resolvers/zod';
import { createErrorMap } from '@stoopside/domain/validationMessages';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * Returns a react-hook-form form that a domain schema validates. Read its state with `useWatch`,
 * `useController` and `useFormState`: React Compiler memoizes `form.watch` and `form.formState`.
 */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();
  return useForm({ defaultValues, resolver: zodResolver(schema, { error: createErrorMap(t) }) });
}
