import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

const variantClasses = {
  hero: 'font-black text-[56px] leading-[68px] tracking-[-1px]',
  display: 'font-black text-[38px] leading-[48px] tracking-[-0.5px]',
  title: 'font-black text-[28px] leading-[35px] tracking-[-0.4px]',
  heading: 'font-black text-[22px] leading-[29px] tracking-[-0.2px]',
  rowTitle: 'font-extrabold text-[17px] leading-[23px]',
  label: 'font-extrabold text-[15px] leading-[21px]',
  body: 'font-semibold text-[15px] leading-[21px]',
  caption: 'font-semibold text-[13px] leading-[18px] text-muted',
  captionStrong: 'font-extrabold text-[13px] leading-[18px] text-muted',
  small: 'font-extrabold text-[12px] leading-[16px]',
  /** For a span inside another Text, whose size it inherits. */
  strong: 'font-extrabold',
};

type TextVariant = keyof typeof variantClasses;

// Large type scales less than body text, as in the system's own text styles.
const maxFontScales: Partial<Record<TextVariant, number>> = { hero: 1.2, display: 1.3, title: 1.4, heading: 1.6 };

export function getMaxFontScale(variant: TextVariant): number {
  return maxFontScales[variant] ?? MAX_FONT_SCALE;
}

/** Limits the scale of every Text inside it, for a bar that cannot grow. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  className?: string;
}

export function Text({
  variant = 'body',
  maxFontSizeMultiplier = getMaxFontScale(variant),
  className,
  ...props
}: TextProps): ReactElement {
  const fontScaleLimit = useContext(FontScaleLimitContext);

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontSizeMultiplier, fontScaleLimit)}
      className={cn('text-foreground', variantClasses[variant], className)}
      {...props}
    />
  );
}
