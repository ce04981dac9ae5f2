import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useContext, useState, type ReactElement } from 'react';

import { useFontScale } from '../../theme';
import { FontScaleLimitContext, getMaxFontScale, Text, type TextProps } from './Text';
import { fitText } from './textFitting';

const metricsByVariant = {
  display: { fontSize: 38, lineHeight: 48, minFontSize: 22 },
  title: { fontSize: 28, lineHeight: 35, minFontSize: 17 },
  heading: { fontSize: 22, lineHeight: 29, minFontSize: 15 },
  rowTitle: { fontSize: 17, lineHeight: 23, minFontSize: 13 },
  label: { fontSize: 15, lineHeight: 21, minFontSize: 12 },
};

// With large text a word needs more room to shrink, so minFontSize grows less than fontSize.
const MIN_FONT_SIZE_SCALE_LIMIT = 1.3;

interface FittedTextProps extends Pick<TextProps, 'role' | 'numberOfLines' | 'className'> {
  variant: keyof typeof metricsByVariant;
  children: string;
}

/**
 * A title or name that shrinks until its words fit. If one still does not, and `numberOfLines` is set, the text is
 * truncated to one line. The parent decides the width: in a row, pass `className="flex-1"`.
 *
 * `adjustsFontSizeToFit` is no substitute, because it accepts a break inside a word when there are several lines.
 */
export function FittedText({ variant, numberOfLines, className, children, ...props }: FittedTextProps): ReactElement {
  const metrics = metricsByVariant[variant];
  const fontScale = useFontScale(Math.min(getMaxFontScale(variant), useContext(FontScaleLimitContext)));
  const [width, setWidth] = useState(Infinity);
  const { fontSize, hasOverflowingWord } = fitText(children, {
    width,
    maxLineCount: numberOfLines,
    minFontSize: metrics.minFontSize * Math.min(fontScale, MIN_FONT_SIZE_SCALE_LIMIT),
    maxFontSize: metrics.fontSize * fontScale,
  });

  return (
    <Text
      {...props}
      variant={variant}
      allowFontScaling={false}
      numberOfLines={numberOfLines && hasOverflowingWord ? 1 : numberOfLines}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || Infinity)}
      className={cn('w-full', className)}
      style={{ fontSize, lineHeight: (fontSize * metrics.lineHeight) / metrics.fontSize }}
    >
      {children}
    </Text>
  );
}
