import { Field } from '../Field';
import { useFormField } from './useCheckedForm';

/** `alsoChecks` names the fields whose errors depend on this one. */
export function TextField({ form, name, alsoChecks, ...look }) {
  const { ref, value, onChange, onBlur, error } = useFormField(form, name, { alsoChecks });
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...look} />;
}
