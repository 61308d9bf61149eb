import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { problemText } from './problemText';

/** A form under one of the server's own schemas. A failed save leaves all that was typed. */
export function useCheckedForm(schema, defaultValues) {
  const { control, handleSubmit, setError, formState, getValues, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { errors, isDirty, isSubmitting } = formState;
  const [failure, setFailure] = useState(null);

  function showFailure(error) {
    const fields = Object.entries(error.fields ?? {}).filter(([name]) => getValues(name) !== undefined);
    for (const [name, message] of fields) setError(name, { message });
    if (fields.length === 0) setFailure(error);
  }

  /** Gives a press handler that calls `save(checkedValues)` if every field is right. */
  const submit = (save) =>
    handleSubmit(async (values) => {
      setFailure(null);
      try {
        await save(values);
      } catch (error) {
        showFailure(error);
      }
    });

  const hasErrors = Object.keys(errors).length > 0;
  return { control, getValues, setValue, submit, failure, hasErrors, isDirty, isSubmitting };
}

/** One field's value and handlers, with its `error` ready to show. */
export function useFormField(form, name, { alsoChecks } = {}) {
  const { field, fieldState } = useController({ control: form.control, name, rules: { deps: alsoChecks } });
  return { ...field, isInvalid: fieldState.invalid, error: problemText(fieldState.error?.message) };
}
