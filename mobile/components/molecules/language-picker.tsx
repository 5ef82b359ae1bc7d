import { LANGUAGE_DETAILS, LANGUAGES, type Language } from '@daily-wisdom/core/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../ui/choice';

interface LanguagePickerProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguagePicker(props: LanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('profile.language')}
      options={LANGUAGES}
      nameOf={(language) => LANGUAGE_DETAILS[language].name}
      {...props}
    />
  );
}
