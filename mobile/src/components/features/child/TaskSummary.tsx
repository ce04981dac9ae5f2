import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getArt, resolveArtKey, useThemeColors } from '../../../theme';
import type { Instance } from '../../../types';
import { formatDate, formatNumber, formatTime } from '../../../utils/format';
import { Art, Card, Icon, Text } from '../../ui';

/** Fades the tint of the task's picture into the screen's background. */
export function TaskBackground({ icon }: { icon: string }): ReactElement {
  // A tint is "#RRGGBBAA". Fading to the same RGB avoids the grey band of a fade to transparent black.
  const rgb = useThemeColors()[getArt(resolveArtKey(icon, 'task')).tint].slice(0, 7);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-2/5">
      <LinearGradient colors={[`${rgb}55`, `${rgb}00`]} style={StyleSheet.absoluteFill} />
    </View>
  );
}

function FactTile({ icon, value, caption }: { icon: ReactNode; value: string; caption: string }): ReactElement {
  return (
    <Card className="flex-1 px-1 py-3">
      <View accessible className="items-center">
        <View className="mb-1 h-6 justify-center">{icon}</View>
        <Text variant="rowTitle" className="text-center">
          {value}
        </Text>
        <Text variant="caption" className="text-center">
          {caption}
        </Text>
      </View>
    </Card>
  );
}

export function TaskHeading({ instance, isCompact }: { instance: Instance; isCompact: boolean }): ReactElement {
  return (
    <View className="items-center gap-1">
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} className="text-center">
        {instance.title}
      </Text>
      {instance.description ? <Text className="px-6 text-center text-muted">{instance.description}</Text> : null}
    </View>
  );
}

/** `today` is the family's current date. */
export function TaskFacts({ instance, today }: { instance: Instance; today: string }): ReactElement {
  const { t } = useTranslation();
  const { stars, date, dueTime, photoRequired } = instance;

  return (
    <View className="flex-row gap-2.5">
      <FactTile
        icon={<Art name="star" size={24} />}
        value={formatNumber(stars)}
        caption={t('child.task.stars', { count: stars })}
      />
      <FactTile
        icon={<Icon name="time" size={24} color="pending-bright" />}
        value={formatTime(dueTime)}
        caption={date === today ? t('child.task.dueToday') : t('child.task.dueOn', { date: formatDate(date, 'short') })}
      />
      <FactTile
        icon={<Icon name="camera" size={24} color={photoRequired ? 'switch-on' : 'locked'} />}
        value={t(photoRequired ? 'child.task.photo' : 'child.task.noPhoto')}
        caption={t('child.task.needed')}
      />
    </View>
  );
}
