import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ArtKey } from '../../../theme';
import { Art, Button, Card, Text } from '../../ui';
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

  return (
    <Card className={cn('gap-2.5', toneClasses[notice.tone])}>
      <View className="flex-row items-center gap-3">
        <View className="items-center gap-1.5">
          <Art name={notice.art} size={52} />
          <ReadAloudButton text={buildNoticeSpeech(notice)} />
        </View>
        <View accessible role="status" className="flex-1">
          <Text variant="rowTitle">{notice.title}</Text>
          <Text variant="caption" className="text-foreground">
            {notice.message}
          </Text>
        </View>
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
