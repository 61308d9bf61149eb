import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEEKDAYS } from '../../../rules/hours.js';
import { fromHoursRows, toHoursRows } from '../../../rules/hoursRows.js';
import { Button } from '../Button';
import { Choices } from '../forms/ChoiceField';
import { FieldGroup } from '../forms/FieldGroup';
import { Picker } from '../forms/Picker';
import { SideBySide } from '../SideBySide';
import { useFormField } from '../forms/useCheckedForm';
import { Text } from '../Text';
import { Card } from './Card';

function HoursRow({ row, onChange, onRemove }) {
  const { t } = useTranslation();
  return (
    <Card testID="hours-row">
      <Choices
        options={WEEKDAYS}
        labelOf={(day) => t(`shortWeekdays.${day}`)}
        value={row.days}
        onChange={(days) => onChange({ ...row, days })}
      />
      <SideBySide minWidth={120}>
        {['from', 'to'].map((edge) => (
          <View key={edge}>
            <Text variant="small" color="muted">
              {t(`cafeForm.${edge}`)}
            </Text>
            <Picker
              mode="time"
              label={t(`cafeForm.${edge}`)}
              value={row[edge]}
              onChange={(time) => onChange({ ...row, [edge]: time })}
            />
          </View>
        ))}
      </SideBySide>
      <Button kind="plain" label={t('cafeForm.removeHours')} onPress={onRemove} />
    </Card>
  );
}

export function HoursField({ form, name }) {
  const { t } = useTranslation();
  const { value, onChange, isInvalid } = useFormField(form, name);
  const [rows, setRows] = useState(() => toHoursRows(value));
  const change = (changedRows) => {
    setRows(changedRows);
    onChange(fromHoursRows(changedRows));
  };
  const addRow = () => {
    const days = WEEKDAYS.filter((day) => !value?.[day]);
    change([...rows, { days, from: '08:00', to: '22:00' }]);
  };
  return (
    <FieldGroup
      label={t('cafeForm.hours')}
      hint={t(rows.length > 0 ? 'cafeForm.hoursHint' : 'cafeForm.noHoursHint')}
      error={isInvalid && t('cafeForm.badHours')}
    >
      {rows.map((row, index) => (
        <HoursRow
          key={index}
          row={row}
          onChange={(changed) => change(rows.map((other) => (other === row ? changed : other)))}
          onRemove={() => change(rows.filter((other) => other !== row))}
        />
      ))}
      <Button
        kind="secondary"
        icon="plus"
        label={t(rows.length > 0 ? 'cafeForm.addOtherHours' : 'cafeForm.addHours')}
        onPress={addRow}
      />
    </FieldGroup>
  );
}
