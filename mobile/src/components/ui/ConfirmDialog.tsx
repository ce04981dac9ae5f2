import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactWindow, type ArtKey } from '../../theme';
import { ArtTile } from './Art';
import { Button } from './Button';
import { FittedText } from './FittedText';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  art?: ArtKey;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  art,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactWindow();

  return (
    <ModalLayer onClose={() => onResult(false)}>
      <View
        pointerEvents="box-none"
        className="flex-1 items-center justify-center px-5"
        style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
      >
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-sm shrink gap-2 rounded-sheet border border-border bg-card p-5"
        >
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            className="shrink grow-0"
            contentContainerClassName="items-center gap-2 pb-3 pt-1"
          >
            {art && <ArtTile name={art} size={isCompact ? 64 : 96} shape="circle" />}
            <FittedText role="heading" variant="heading" className="text-center">
              {title}
            </FittedText>
            {message ? <Text className="w-full text-center text-muted">{message}</Text> : null}
          </ScrollView>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onResult(true)} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onResult(false)} />
        </View>
      </View>
    </ModalLayer>
  );
}
