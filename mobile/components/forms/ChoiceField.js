import { Choice } from '../Choice';
import { Wrap } from '../Wrap';
import { FieldGroup } from './FieldGroup';
import { useFormField } from './useCheckedForm';

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Chips for `options`: any number of them where `value` is a list, else one. */
export function Choices({ options, labelOf, icons, value, onChange }) {
  const isList = Array.isArray(value);
  const tickOf = (option) => (value.includes(option) ? 'check' : 'plus');
  return (
    <Wrap>
      {options.map((option) => (
        <Choice
          key={option}
          role={isList ? 'checkbox' : 'radio'}
          label={labelOf(option)}
          icon={isList ? tickOf(option) : icons?.[option]}
          isChosen={isList ? value.includes(option) : value === option}
          onPress={() => onChange(isList ? toggled(value, option) : option)}
        />
      ))}
    </Wrap>
  );
}

export function ChoiceField({ form, name, label, alsoChecks, ...choices }) {
  const { value, onChange, error } = useFormField(form, name, { alsoChecks });
  return (
    <FieldGroup label={label} role={Array.isArray(value) ? 'group' : 'radiogroup'} error={error}>
      <Choices value={value} onChange={onChange} {...choices} />
    </FieldGroup>
  );
}
