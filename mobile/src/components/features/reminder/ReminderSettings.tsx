import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../../hooks/useMe';
import { setRemindersEnabled, useReminderStore } from '../../../stores/reminderStore';
import { Avatar, ListGroup, ListRow, Notice, SectionHeader, Switch, Text } from '../../ui';
import { ReminderPermissionCard } from './ReminderPermissionCard';

/** A section with a switch for each child whose profile has been opened on this device. */
export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const isEnabledByChildId = useReminderStore((state) => state.isEnabledByChildId);
  const children = useChildren().filter(({ id }) => id in isEnabledByChildId);

  return (
    <>
      <SectionHeader size="small" title={t('child.reminders.title')} />
      {children.length === 0 ? (
        <Notice tone="neutral" icon="alarm-outline" message={t('child.reminders.noChildren')} />
      ) : (
        <>
          <ReminderPermissionCard />
          <ListGroup>
            {children.map(({ id, displayName, avatar }) => (
              <ListRow
                key={id}
                label={displayName}
                leading={<Avatar avatar={avatar} size={36} />}
                trailing={
                  <Switch
                    label={t('child.reminders.childSwitch', { name: displayName })}
                    value={isEnabledByChildId[id] === true}
                    onChange={(isEnabled) => setRemindersEnabled(id, isEnabled)}
                  />
                }
              />
            ))}
          </ListGroup>
          <Text variant="caption" className="px-1">
            {t('child.reminders.description')}
          </Text>
        </>
      )}
    </>
  );
}
