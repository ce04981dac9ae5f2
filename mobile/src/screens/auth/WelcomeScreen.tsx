import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumnClasses } from '../../components/layout';
import { Art, Button, HeroBackground, Notice, Text, TextButton } from '../../components/ui';
import type { AuthScreenProps } from '../../navigation/types';
import { useSessionStore } from '../../stores/sessionStore';
import { MAX_CONTROL_FONT_SCALE, useIsCompactWindow } from '../../theme';

const DESIGN_WINDOW_HEIGHT = 844;

const cornerArt = [
  { name: 'toothbrush', className: 'left-0 top-0' },
  { name: 'gift', className: 'right-0 top-0 rotate-12' },
  { name: 'fox', className: 'bottom-0 left-0 -rotate-12' },
  { name: 'panda', className: 'bottom-0 right-0 rotate-6' },
] as const;

function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scale = useIsCompactWindow() ? 0.5 : Math.min(height / DESIGN_WINDOW_HEIGHT, 1.3);

  return (
    <View
      className="grow items-center justify-center overflow-hidden rounded-b-[48px] px-7"
      style={{ paddingTop: insets.top }}
    >
      <HeroBackground />
      <View className="w-full items-center justify-center" style={{ height: 230 * scale, maxWidth: 400 * scale }}>
        {cornerArt.map(({ name, className }) => (
          <View key={name} className={cn('absolute', className)}>
            <Art name={name} size={70 * scale} />
          </View>
        ))}
        <Art name="glowing-star" size={160 * scale} />
      </View>
      <Text
        role="heading"
        variant="hero"
        className="text-[48px] leading-[60px] text-on-hero"
        style={{ marginTop: 24 * scale, marginBottom: 32 * scale }}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
}

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactWindow();
  const hasExpired = useSessionStore((session) => session.hasExpired);

  return (
    <ScrollView bounces={false} className="bg-background" contentContainerClassName="grow">
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <View
        className={cn(contentColumnClasses, 'max-w-md gap-2.5 pt-5')}
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        {hasExpired ? (
          <Notice message={t('errors.api.session_expired')} className="mb-2" />
        ) : (
          <View className={cn('items-center gap-1.5', isCompact ? 'pb-3' : 'pb-11 pt-2')}>
            <Text variant="heading" className="text-center">
              {t('auth.welcome.title')}
            </Text>
            <Text className="max-w-80 text-center text-muted">{t('auth.welcome.message')}</Text>
          </View>
        )}
        <Button label={t('auth.welcome.createFamily')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="secondary"
          label={t('auth.welcome.joinFamily')}
          onPress={() => navigation.navigate('JoinFamily')}
        />
        <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
          <Text maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="text-muted">
            {t('auth.welcome.hasAccount')}
          </Text>
          <TextButton label={t('auth.welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </View>
      </View>
    </ScrollView>
  );
}
