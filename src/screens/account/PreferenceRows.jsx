import {useTranslation} from 'react-i18next';
import {ListRow, SelectionSheet} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSheet} from '../../hooks/useSheet';
import {LANGUAGES} from '../../i18n';
import {
  useApplication,
  useApplicationState,
} from '../../providers/ApplicationProvider';

const THEMES = ['system', 'light', 'dark'];

function PreferenceRow({name, icon, tone, options}) {
  const {t} = useTranslation('account');
  const application = useApplication();
  const value = useApplicationState().preferences[name];
  const sheet = useSheet();
  const saving = useAsyncAction(selectedValue =>
    application.setPreferences({[name]: selectedValue}),
  );
  const title = t(`preferences.${name}`);

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={sheet.open}
      />
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={options}
        value={value}
        onSelect={saving.run}
      />
    </>
  );
}

export function LanguageRow() {
  const {t} = useTranslation('account');
  const options = [
    {value: null, label: t('preferences.system')},
    // Each language is named in that language, so that its readers can find it.
    ...LANGUAGES.map(lng => ({
      value: lng,
      label: t('preferences.languageName', {lng}),
    })),
  ];
  return (
    <PreferenceRow
      name="language"
      icon="translate"
      tone="info"
      options={options}
    />
  );
}

export function ThemeRow() {
  const {t} = useTranslation('account');
  const options = THEMES.map(value => ({
    value,
    label: t(`preferences.${value}`),
  }));
  return (
    <PreferenceRow
      name="theme"
      icon="theme-light-dark"
      tone="accent"
      options={options}
    />
  );
}
