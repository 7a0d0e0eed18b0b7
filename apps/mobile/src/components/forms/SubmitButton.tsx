import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasConnection } from '../../hooks/useHasConnection';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface SubmitButtonProps {
  label: string;
  form: {
    submit: () => void;
    isSubmitting: boolean;
    refusal: string | undefined;
    hasWrongFields?: boolean;
  };
}

/** A form's main action, with any refusal right above it. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const hasConnection = useHasConnection();
  return (
    <>
      {form.refusal !== undefined && <Notice message={form.refusal} />}
      {/* On a small screen the wrong field may be scrolled out of sight. */}
      {form.hasWrongFields && (
        <Text variant="caption" color="danger" align="center">
          {t('common.checkFields')}
        </Text>
      )}
      <Button
        label={label}
        onPress={form.submit}
        busy={form.isSubmitting}
        disabledReason={hasConnection ? undefined : t('common.needsConnection')}
      />
    </>
  );
}
