import { createContext, useCallback, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ArtKey } from '../../theme';
import { ArtTile } from './Art';
import { Button } from './Button';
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

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  art,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ModalLayer onClose={() => onResult(false)}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center px-6 py-16">
        <View
          role="alertdialog"
          aria-label={title}
          className="w-full max-w-sm shrink gap-2 rounded-sheet border border-border bg-card p-5"
        >
          <ScrollView
            alwaysBounceVertical={false}
            className="shrink grow-0"
            contentContainerClassName="items-center gap-2 pb-3 pt-1"
          >
            {art && <ArtTile name={art} size={96} shape="circle" />}
            <Text role="heading" variant="heading" className="text-center">
              {title}
            </Text>
            {message ? <Text className="text-center text-muted">{message}</Text> : null}
          </ScrollView>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onResult(true)} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onResult(false)} />
        </View>
      </View>
    </ModalLayer>
  );
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    // A second request cancels the first, so a double tap cannot confirm an action twice.
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  function handleResult(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onResult={handleResult} />}
    </ConfirmContext>
  );
}

/** Returns a function that opens the dialog and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside ThemeProvider');
  return confirm;
}
