import { useLocaleStore } from '@Stores/localeStore';
import { LANGUAGES } from '@Types/model';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../languageNames';
import { ChoiceRow } from './ChoiceRow';
import { RowGroup } from './RowGroup';

export function DisplayGroup() {
  const { t } = useTranslation();
  const deviceLanguage = useLocaleStore((state) => state.deviceLanguage);
  return (
    <RowGroup title={t('settings.groups.display')}>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language.title')}
        setting="language"
        choices={['system', ...LANGUAGES]}
        nameOf={(choice) =>
          choice === 'system'
            ? t('settings.language.system', { language: LANGUAGE_NAMES[deviceLanguage] })
            : LANGUAGE_NAMES[choice]
        }
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.appearance.title')}
        setting="appearance"
        choices={['system', 'light', 'dark']}
        nameOf={(choice) => t(`settings.appearance.${choice}`)}
      />
    </RowGroup>
  );
}
