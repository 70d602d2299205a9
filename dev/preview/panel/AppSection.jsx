import {useObservable} from '../useObservable';
import {Section, SegmentedControl, Switch} from './controls';

const LANGUAGE_OPTIONS = [
  ['en-US', 'English'],
  ['es-MX', 'Español'],
];

export function AppSection({phone, onRestart, children}) {
  const {isInBackground, languageTag} = useObservable(phone.settings);

  function changeLanguage(nextLanguageTag) {
    phone.settings.updateState({languageTag: nextLanguageTag});
    onRestart();
  }

  return (
    <Section icon="cellphone" title="Phone">
      {children}
      <SegmentedControl
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={languageTag}
        onChange={changeLanguage}
      />
      <Switch
        label="App in the background"
        isOn={isInBackground}
        onChange={isOn => phone.settings.updateState({isInBackground: isOn})}
      />
      <form
        className="row"
        action={formData => phone.openLink(formData.get('link'))}>
        <label htmlFor="link">fieldstride://</label>
        <input id="link" name="link" type="text" placeholder="team" />
        <button>Open</button>
      </form>
      <button onClick={onRestart}>Restart the app</button>
    </Section>
  );
}
