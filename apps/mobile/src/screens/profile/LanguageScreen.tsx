import { LANGUAGES } from '@scooter/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Screen } from '../../components/ui/Screen';
import { LANGUAGE_NAMES } from '../../contexts/language/languageNames';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../types/navigation';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const { language, choose } = useLanguage();
  const title = t('account.profile.language');

  return (
    <Screen title={title} onBack={navigation.goBack}>
      <View role="radiogroup" aria-label={title}>
        {LANGUAGES.map((option) => (
          <ChoiceRow
            key={option}
            title={LANGUAGE_NAMES[option]}
            selected={option === language}
            onPress={() => choose(option)}
          />
        ))}
      </View>
    </Screen>
  );
}
