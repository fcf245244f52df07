import { LOCALES } from '@stoopside/domain/locales';
import { useTranslation } from 'react-i18next';
import { CardList, SectionHeader } from '../ui';
import PreferenceRow from './PreferenceRow';

export default function DisplaySettings() {
  const { t } = useTranslation();
  const systemOption = { value: 'system', label: t('settings.followSystem') };
  const localeOptions = LOCALES.map((locale) => ({
    value: locale,
    label: t('settings.language.nativeName', { lng: locale }),
  }));

  return (
    <>
      <SectionHeader title={t('settings.sections.display')} />
      <CardList>
        <PreferenceRow
          name="theme"
          icon="theme-light-dark"
          label={t('settings.theme.label')}
          message={t('settings.theme.message')}
          options={[
            { ...systemOption, icon: 'cellphone' },
            { value: 'light', icon: 'white-balance-sunny', label: t('settings.theme.light') },
            { value: 'dark', icon: 'weather-night', label: t('settings.theme.dark') },
          ]}
        />
        <PreferenceRow
          name="language"
          icon="translate"
          label={t('settings.language.label')}
          message={t('settings.language.message')}
          options={[systemOption, ...localeOptions]}
        />
      </CardList>
    </>
  );
}
