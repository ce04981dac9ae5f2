import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { QueryView } from '../../components/features/QueryView';
import { SignOutButton } from '../../components/features/SignOutButton';
import { Screen } from '../../components/layout';
import { Art } from '../../components/ui';
import { useMe } from '../../hooks/useMe';
import { useThemeColors } from '../../theme';

/** Shown between a sign-in and the first answer of `GET /me`, which decides the next flow. */
export function FamilyLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const meQuery = useMe();
  const hasFailed = meQuery.isError || meQuery.isPaused;

  const loadingIndicator = (
    <View className="grow items-center justify-center gap-6">
      <Art name="glowing-star" size={120} />
      <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
    </View>
  );

  return (
    <Screen footer={hasFailed && <SignOutButton />}>
      <QueryView query={meQuery} skeleton={loadingIndicator}>
        {() => loadingIndicator}
      </QueryView>
    </Screen>
  );
}
