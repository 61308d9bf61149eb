import { useTranslation } from 'react-i18next';
import { tidyLine } from '../../../rules/schemas/fields.js';
import { Field } from '../Field';
import { useFormField } from './useCheckedForm';

/** `alsoChecks` names the fields whose errors depend on this one. Past `limit` characters, it says so at once. */
export function TextField({ form, name, alsoChecks, limit = Infinity, ...look }) {
  const { t } = useTranslation();
  const { ref, value, onChange, onBlur, error } = useFormField(form, name, { alsoChecks });
  const { length } = tidyLine(value);
  const problem = length > limit ? t('form.tooLong', { limit, length }) : error;
  return <Field ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={problem} {...look} />;
}
