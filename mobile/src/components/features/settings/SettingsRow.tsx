import type { ComponentProps, ReactElement } from 'react';

import type { ArtKey } from '../../../theme';
import { ArtTile, ListRow } from '../../ui';

export const SETTINGS_ART_SIZE = 38;

export function SettingsRow({ art, ...props }: ComponentProps<typeof ListRow> & { art: ArtKey }): ReactElement {
  return <ListRow leading={<ArtTile name={art} size={SETTINGS_ART_SIZE} shape="circle" />} {...props} />;
}
