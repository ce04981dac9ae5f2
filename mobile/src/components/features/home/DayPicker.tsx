import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, type ColorToken } from '../../../theme';
import { isCounted, type DayEntry } from '../../../utils/childDay';
import { formatNumber, formatWeekday } from '../../../utils/format';
import { parseLocalDate } from '../../../utils/localDate';
import { Card, Icon, Pressable, Text, type IconName } from '../../ui';

type DayMark = 'approved' | 'missed' | 'pending' | 'open' | 'excused';

const appearances: Record<DayMark, { name: IconName; color: ColorToken }> = {
  approved: { name: 'checkmark-circle', color: 'success' },
  missed: { name: 'alert-circle', color: 'error' },
  pending: { name: 'hourglass-outline', color: 'pending' },
  open: { name: 'ellipse-outline', color: 'muted' },
  excused: { name: 'umbrella-outline', color: 'muted' },
};

function getDayMark(entries: DayEntry[]): DayMark | undefined {
  const statuses = entries.filter(isCounted).map(({ status }) => status);
  if (statuses.length === 0) return entries.some(({ status }) => status === 'excused') ? 'excused' : undefined;
  if (statuses.includes('missed') || statuses.includes('finallyRejected')) return 'missed';
  if (statuses.includes('pending')) return 'pending';
  return statuses.every((status) => status === 'approved') ? 'approved' : 'open';
}

interface DayPickerProps {
  /** Oldest first. */
  dates: string[];
  /** The entries of all `dates`, from which each gets its mark. */
  entries: DayEntry[];
  value: string;
  onChange: (date: string) => void;
}

/** A row of dates, which scrolls on a narrow screen and starts at the last one. */
export function DayPicker({ dates, entries, value, onChange }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function renderDate(date: string): ReactElement {
    const mark = getDayMark(entries.filter(({ instance }) => instance.date === date));
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={date === value}
        onPress={() => onChange(date)}
        className={cn(
          'min-w-11 grow items-center rounded-card border-2 px-1 py-2',
          date === value ? 'border-selection bg-primary-soft' : 'border-transparent',
        )}
      >
        <Text
          variant="small"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className={date === value ? 'text-foreground' : 'text-muted'}
        >
          {formatWeekday(date, 'short')}
        </Text>
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {formatNumber(parseLocalDate(date).getDate())}
        </Text>
        <View className="min-h-4 grow justify-center">
          {mark ? (
            <View role="img" aria-label={t(`child.status.${mark}`)}>
              <Icon size={16} {...appearances[mark]} />
            </View>
          ) : (
            <View className="h-1 w-1 rounded-full bg-locked" />
          )}
        </View>
      </Pressable>
    );
  }

  return (
    <Card className="overflow-hidden p-0">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        <View role="radiogroup" aria-label={t('parentHome.day.picker')} className="grow flex-row">
          {dates.map(renderDate)}
        </View>
      </ScrollView>
    </Card>
  );
}
