import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../theme';
import { FittedText, FontScaleLimitContext, IconButton, Text } from '../ui';

interface ScreenHeaderProps {
  title?: string;
  /** A line above the title, such as the date. */
  caption?: string;
  /** Adds a back button and uses the smaller title. */
  onBack?: () => void;
  /** Adds a close button and uses the smaller title. */
  onClose?: () => void;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, caption, onBack, onClose, left, right }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
      <View className="min-h-[68px] flex-row items-center gap-3 pb-3 pt-1.5">
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        {left}
        <View className="flex-1">
          {caption ? (
            <Text variant="caption" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
          {title ? (
            <FittedText role="heading" variant={onBack || onClose ? 'heading' : 'title'} numberOfLines={2}>
              {title}
            </FittedText>
          ) : null}
        </View>
        {right && <View className="flex-row items-center gap-2">{right}</View>}
      </View>
    </FontScaleLimitContext>
  );
}
