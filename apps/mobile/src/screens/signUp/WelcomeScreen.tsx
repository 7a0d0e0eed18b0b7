import { LANGUAGES } from '@scooter/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { WelcomeHero } from '../../components/account/WelcomeHero';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Notice } from '../../components/ui/Notice';
import { LANGUAGE_NAMES } from '../../contexts/language/languageNames';
import { space } from '../../contexts/theme/tokens';
import { useLanguage } from '../../hooks/useLanguage';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../types/navigation';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  const { endedBy } = useSession();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        {endedBy === 'expired' && <Notice tone="warning" message={t('signUp.welcome.expired')} />}
        {endedBy === 'deleted' && <Notice tone="good" message={t('signUp.welcome.deleted')} />}
        <WelcomeHero />
        <ChipGroup label={t('account.profile.language')}>
          {LANGUAGES.map((option) => (
            <Chip
              key={option}
              label={LANGUAGE_NAMES[option]}
              selected={option === language}
              onPress={() => choose(option)}
              grow
              style={styles.language}
            />
          ))}
        </ChipGroup>
      </ScrollView>
      <View style={styles.actions}>
        <Button
          label={t('signUp.welcome.start')}
          onPress={() => navigation.navigate('SignUpContact', { isReturning: false })}
        />
        <Button
          variant="quiet"
          label={t('signUp.welcome.signIn')}
          onPress={() => navigation.navigate('SignUpContact', { isReturning: true })}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  language: { flexBasis: '40%' },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.xs },
});
