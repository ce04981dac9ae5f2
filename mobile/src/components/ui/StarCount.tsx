import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../theme';
import { formatNumber, formatSignedNumber } from '../../utils/format';
import { Art } from './Art';
import { getMaxFontScale, Text } from './Text';

const sizes = {
  small: { star: 16, variant: 'label' },
  regular: { star: 20, variant: 'rowTitle' },
  large: { star: 30, variant: 'title' },
} as const;

interface StarCountProps {
  count: number;
  /** Shows "+5" or "−20". */
  signed?: boolean;
  size?: keyof typeof sizes;
  className?: string;
}

export function StarCount({ count, signed = false, size = 'regular', className }: StarCountProps): ReactElement {
  const { t } = useTranslation();
  const { star, variant } = sizes[size];

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count })}
      className={cn('flex-row items-center gap-1', className)}
    >
      <Art name="star" size={star} />
      <Text
        variant={variant}
        maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), MAX_CONTROL_FONT_SCALE)}
        className="font-black text-star"
      >
        {signed ? formatSignedNumber(count) : formatNumber(count)}
      </Text>
    </View>
  );
}
