import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHasLargeText, type ArtKey } from '../../../theme';
import { Art, Button, Card, FittedText, Text } from '../../ui';
import { ReadAloudButton } from '../picture/ReadAloudButton';
import { buildSpokenText } from '../picture/spokenText';

const toneClasses = { success: 'bg-success-soft', warning: 'border-info-border bg-info-soft', info: 'bg-tint-blue' };

export interface ChildNotice {
  id: string;
  tone: keyof typeof toneClasses;
  art: ArtKey;
  title: string;
  message: string;
  /** Adds an OK button. */
  onDismiss?: () => void;
}

export function buildNoticeSpeech({ title, message }: ChildNotice): string {
  return buildSpokenText([title, message]);
}

export function NoticeCard({ notice }: { notice: ChildNotice }): ReactElement {
  const { t } = useTranslation();
  // Large text takes the full width, below the picture.
  const hasLargeText = useHasLargeText();
  const readAloudButton = <ReadAloudButton text={buildNoticeSpeech(notice)} />;

  return (
    <Card className={cn('gap-2.5', toneClasses[notice.tone])}>
      <View className={cn('flex-row items-center gap-x-3 gap-y-1', hasLargeText && 'flex-wrap justify-between')}>
        <Art name={notice.art} size={52} />
        {hasLargeText && readAloudButton}
        <View accessible role="status" className={hasLargeText ? 'w-full' : 'flex-1'}>
          <FittedText variant="rowTitle">{notice.title}</FittedText>
          <Text variant="caption" className="text-foreground">
            {notice.message}
          </Text>
        </View>
        {!hasLargeText && readAloudButton}
      </View>
      {notice.onDismiss && (
        <Button
          size="compact"
          variant="secondary"
          icon="checkmark"
          label={t('child.refusal.dismiss')}
          onPress={notice.onDismiss}
        />
      )}
    </Card>
  );
}
