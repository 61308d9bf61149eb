import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fromWallClock, toWallClock } from '../../../rules/schemas/offerForm.js';
import { FieldGroup } from './FieldGroup';
import { Picker } from './Picker';
import { SideBySide } from '../SideBySide';
import { useFormField } from './useCheckedForm';

/** A moment in Turkey's time, wherever the phone is. */
export function DateTimeField({ form, name, label, hint, alsoChecks }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(form, name, { alsoChecks });
  const [wallClock, setWallClock] = useState(() => toWallClock(value));
  const change = (part) => {
    setWallClock({ ...wallClock, ...part });
    onChange(fromWallClock({ ...wallClock, ...part }));
  };
  return (
    <FieldGroup label={label} hint={hint} error={error}>
      <SideBySide>
        {['date', 'time'].map((mode) => (
          <Picker
            key={mode}
            mode={mode}
            label={t(`form.${mode}Of`, { label })}
            value={wallClock[mode]}
            onChange={(text) => change({ [mode]: text })}
          />
        ))}
      </SideBySide>
    </FieldGroup>
  );
}
