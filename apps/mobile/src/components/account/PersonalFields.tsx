import { MAX_NAME_LENGTH, MIN_AGE } from '@scooter/core';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PersonalValues } from '../../types/accountForms';
import { FormDateField, FormField } from '../forms/FormField';

/** Near most riders' birth years, so that the picker needs little scrolling. */
const PICKER_START = '2000-01-01';

interface PersonalFieldsProps<Values extends PersonalValues> {
  control: Control<Values>;
  today: string;
}

export function PersonalFields<Values extends PersonalValues>({
  control,
  today,
}: PersonalFieldsProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name={'name' as FieldPathByValue<Values, string>}
        label={t('signUp.details.name')}
        hint={t('signUp.details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateField
        control={control}
        name={'birthDate' as FieldPathByValue<Values, string>}
        label={t('signUp.details.birthDate')}
        hint={t('signUp.details.birthDateHint', { age: MIN_AGE })}
        max={today}
        startAt={PICKER_START}
      />
    </>
  );
}
