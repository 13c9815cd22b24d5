import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { t } from '@/i18n';
import type { DateFieldProps } from './DateField.types';
import { FieldFrame, inputBox } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

/** Android picks in its own dialogs; iOS unfolds its wheels under the field. */
export function DateField({ value, onChange, withTime, disabled, ...frame }: DateFieldProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const date = value ? parseISO(value) : new Date();
  const shown = value ? format(date, withTime ? 'EEE, MMM d, yyyy, h:mm a' : 'MMM d, yyyy') : t('common.chooseDate');
  const choose = (chosen: Date): void => onChange(format(chosen, withTime ? "yyyy-MM-dd'T'HH:mm" : 'yyyy-MM-dd'));

  const askTime = (day: Date): void =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_, moment) => choose(moment) });

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ value: date, onValueChange: (_, day) => (withTime ? askTime(day) : choose(day)) });
      return;
    }
    // The wheels report only a turn, so the date they open on has to be taken as chosen.
    if (!value) choose(date);
    setUnfolded(!unfolded);
  };

  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={frame.label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={open}
        className={`${inputBox({ error: frame.error, focused: unfolded, disabled })} active:opacity-70`}
      >
        <Icon name="calendar-outline" />
        <Text variant="value" colour={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          value={date}
          mode={withTime ? 'datetime' : 'date'}
          display="spinner"
          onValueChange={(_, chosen) => choose(chosen)}
        />
      )}
    </FieldFrame>
  );
}
