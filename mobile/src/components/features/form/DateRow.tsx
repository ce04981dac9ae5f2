import type { ReactElement } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { usePicker } from '../../../hooks/usePicker';
import { formatRelativeDate } from '../../../utils/format';
import { parseLocalDate, serializeLocalDate } from '../../../utils/localDate';
import { ListRow, type IconName } from '../../ui';

interface DateRowProps {
  icon: IconName;
  label: string;
  value: string;
  minimumDate: string;
  /** The family's current date. */
  today: string;
  onChange: (date: string) => void;
}

/** A list row that opens the native date picker. */
export function DateRow({ icon, label, value, minimumDate, today, onChange }: DateRowProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const picker = usePicker((date: Date) => onChange(serializeLocalDate(date)));

  return (
    <>
      <ListRow icon={icon} label={label} value={formatRelativeDate(value, today)} onPress={picker.open} />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={parseLocalDate(value)}
          minimumDate={parseLocalDate(minimumDate)}
          {...picker.handlers}
        />
      )}
    </>
  );
}
