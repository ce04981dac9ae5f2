import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../../hooks/useMe';
import { Avatar, ListGroup, ListRow, SectionHeader, Switch } from '../../ui';
import { SETTINGS_ART_SIZE } from './SettingsRow';
import { SettingsSwitchRow } from './SettingsSwitchRow';

interface AllowedChildrenFieldProps {
  /** Null allows every child, including those added later. */
  value: string[] | null;
  onChange: (value: string[] | null) => void;
}

export function AllowedChildrenField({ value, onChange }: AllowedChildrenFieldProps): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const childIds = children.map(({ id }) => id);

  function setChildAllowed(childId: string, isAllowed: boolean): void {
    onChange(childIds.filter((id) => (id === childId ? isAllowed : value?.includes(id))));
  }

  return (
    <>
      <SectionHeader size="small" title={t('join.children.title')} />
      <ListGroup>
        <SettingsSwitchRow
          art="house"
          label={t('settings.devices.everyChild')}
          description={t('settings.devices.everyChildHint')}
          value={value === null}
          onChange={(isEveryChild) => onChange(isEveryChild ? null : childIds)}
        />
        {value !== null &&
          children.map(({ id, avatar, displayName }) => (
            <ListRow
              key={id}
              leading={<Avatar avatar={avatar} size={SETTINGS_ART_SIZE} />}
              label={displayName}
              trailing={
                <Switch
                  label={displayName}
                  value={value.includes(id)}
                  onChange={(isAllowed) => setChildAllowed(id, isAllowed)}
                />
              }
            />
          ))}
      </ListGroup>
    </>
  );
}
