import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../src/components/ui';
import type { DateTimePickerProps } from '../src/device/types';
import { useThemeScheme } from '../src/theme';
import { parseLocalDate, parseLocalTime, serializeLocalDate, serializeLocalTime } from '../src/utils/localDate';

const codecs = {
  date: { parse: parseLocalDate, serialize: serializeLocalDate },
  time: { parse: parseLocalTime, serialize: serializeLocalTime },
};

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, onSelect, onCancel } = props;
  const { parse, serialize } = codecs[mode];
  const { t } = useTranslation();
  const colorScheme = useThemeScheme();
  const [text, setText] = useState(serialize(value));

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} disabled={text === ''} onPress={() => onSelect(parse(text))} />}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && serialize(minimumDate)}
        onChange={(event) => setText(event.target.value)}
        style={{ colorScheme, font: '22px Nunito_700Bold', padding: 12, borderRadius: 14, border: '1px solid' }}
      />
    </BottomSheet>
  );
}
