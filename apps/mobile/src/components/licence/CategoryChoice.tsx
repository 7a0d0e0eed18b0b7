import { LICENCE_CATEGORIES, type LicenceCategory } from '@scooter/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../contexts/theme/tokens';
import type { LicenceValues } from '../../types/accountForms';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { FieldFrame } from '../ui/FieldFrame';

export function CategoryChoice({ control }: { control: Control<LicenceValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'categories' });

  const toggle = (toggled: LicenceCategory): void =>
    field.onChange(
      LICENCE_CATEGORIES.filter(
        (category) => field.value.includes(category) !== (category === toggled),
      ),
    );

  return (
    <FieldFrame
      label={t('licence.categories')}
      hint={t('licence.categoriesHint')}
      error={fieldState.error?.message}
    >
      <ChipGroup role="group" label={t('licence.categories')}>
        {LICENCE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={category}
            selected={field.value.includes(category)}
            onPress={() => toggle(category)}
            grow
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chip: { flexBasis: TOUCH_TARGET, paddingHorizontal: 0 } });
