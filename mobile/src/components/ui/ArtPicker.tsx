import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { artKeysByKind, resolveArtKey, type ArtKey, type ArtKind } from '../../theme';
import { ArtTile } from './Art';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const MIN_CELL_SIZE = 58;
const CELL_INSET = 10;

interface ArtPickerProps {
  kind: ArtKind;
  value: string | null | undefined;
  onChange: (key: ArtKey) => void;
}

/** An inline grid of every picture of one `kind`. `label` names the group for screen readers. */
export function ArtGrid({ kind, value, onChange, label }: ArtPickerProps & { label: string }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(MIN_CELL_SIZE);
  const cellSize = Math.floor(width / Math.floor(width / MIN_CELL_SIZE));
  const isAvatar = kind === 'avatar';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, MIN_CELL_SIZE))}
      className="flex-row flex-wrap"
    >
      {artKeysByKind[kind].map((key) => (
        <Pressable
          key={key}
          role="radio"
          aria-label={t(`art.${key}`)}
          aria-checked={key === value}
          onPress={() => onChange(key)}
          className={cn(
            'items-center justify-center border-[3px]',
            isAvatar ? 'rounded-full' : 'rounded-card',
            key === value ? 'border-selection' : 'border-transparent',
          )}
          style={{ width: cellSize, height: cellSize }}
        >
          <ArtTile name={key} size={cellSize - CELL_INSET} shape={isAvatar ? 'circle' : 'square'} />
        </Pressable>
      ))}
    </View>
  );
}

/** A tile that shows the current picture and opens the grid in a sheet. */
export function ArtPicker({ kind, value, onChange, size = 50 }: ArtPickerProps & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const currentKey = resolveArtKey(value, kind);

  function handleChange(key: ArtKey): void {
    setIsOpen(false);
    onChange(key);
  }

  return (
    <>
      <Pressable aria-label={t('ui.changePicture', { name: t(`art.${currentKey}`) })} onPress={() => setIsOpen(true)}>
        <ArtTile name={currentKey} size={size} shape={kind === 'avatar' ? 'circle' : 'square'} />
        <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full border border-border bg-raised">
          <Icon name="pencil" size={11} color="muted" />
        </View>
      </Pressable>
      <BottomSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('ui.choosePicture')}>
        <ArtGrid kind={kind} label={t('ui.choosePicture')} value={currentKey} onChange={handleChange} />
      </BottomSheet>
    </>
  );
}
