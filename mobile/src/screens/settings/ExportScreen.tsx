import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionBanner } from '../../components/features/ConnectionBanner';
import { Screen, ScreenHeader } from '../../components/layout';
import { ArtTile, Button, Card, Notice, Text } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useFamily } from '../../hooks/useActiveProfile';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ParentScreenProps } from '../../navigation/types';
import { buildExportDownload, type ExportKind } from '../../services/exports';
import { invalidateTopics } from '../../services/queryClient';
import { useHasLargeText } from '../../theme';

const EXPORTS = [
  { kind: 'stars', art: 'bar-chart' },
  { kind: 'data', art: 'box' },
] as const;

export function ExportScreen({ navigation }: ParentScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const familyId = useFamily().id;
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const share = useApiMutation({
    mutationFn: (kind: ExportKind) => sharing.shareDownload(buildExportDownload(kind, familyId)),
    // The download bypasses the HTTP client, so a refetch is what detects an expired token.
    onError: () => void invalidateTopics(['family']),
  });

  return (
    <Screen header={<ScreenHeader title={t('dataExport.title')} onBack={navigation.goBack} />}>
      <ConnectionBanner message={t('dataExport.offline')} />
      {EXPORTS.map(({ kind, art }) => (
        <Card key={kind} className="gap-3.5 p-4">
          <View className={hasLargeText ? 'gap-2' : 'flex-row items-center gap-3.5'}>
            <ArtTile name={art} size={60} />
            <View className="shrink gap-0.5">
              <Text role="heading" variant="rowTitle">
                {t(`dataExport.${kind}.title`)}
              </Text>
              <Text variant="caption">{t(`dataExport.${kind}.description`)}</Text>
            </View>
          </View>
          {share.isError && share.variables === kind && <Notice tone="error" message={t('dataExport.failed')} />}
          <Button
            variant={kind === 'stars' ? 'primary' : 'secondary'}
            icon="share-outline"
            label={t(`dataExport.${kind}.share`)}
            busy={share.isPending && share.variables === kind}
            disabled={!isOnline || (share.isPending && share.variables !== kind)}
            onPress={() => share.mutate(kind)}
          />
        </Card>
      ))}
      <Text variant="caption" className="px-1">
        {t('dataExport.privacy')}
      </Text>
    </Screen>
  );
}
