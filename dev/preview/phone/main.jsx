import {createRoot} from 'react-dom/client';
import {AppRegistry, Dimensions} from 'react-native';
import {App} from '../../../src/App';
import {createApplication} from '../../../src/session/createApplication';
import {DEVICE_ID_KEY} from '../../../src/storage/storageKeys';
import {createServerClock} from '../../api/createServerClock';
import {createIoTracker} from '../adapters/createIoTracker';
import {API_URL} from '../apiUrl';
import {createAdapters} from './createAdapters';
import {createDeviceSettings} from './createDeviceSettings';
import {disableNativeDriver} from './disableNativeDriver';
import {simulateDriving} from './simulateDriving';
import {SystemOverlay} from './SystemOverlay';
import './phone.css';

// In a browser, React Navigation reads deep links from the page's URL.
function openLink(link) {
  history.replaceState(history.state, '', `/${link}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

function applyFontScale(fontScale) {
  document.body.style.textSizeAdjust = `${fontScale * 100}%`;
  // react-native-web always reports 1, which hides the layouts for large text.
  const setReportedScale = () =>
    Object.assign(Dimensions.get('window'), {fontScale});
  setReportedScale();
  Dimensions.addEventListener('change', setReportedScale);
}

function mountApp() {
  return AppRegistry.runApplication('Fieldstride', {
    rootTag: document.getElementById('app'),
  });
}

async function startPhone(parameters) {
  const deviceName = parameters.get('device');
  const settings = createDeviceSettings(deviceName);
  settings.updateState({
    isInBackground: false,
    ...JSON.parse(parameters.get('settings')),
  });
  openLink(parameters.get('link'));

  const fontLoads = [...document.fonts].map(font => font.load());
  const ioTracker = createIoTracker();
  const adapters = createAdapters({
    apiUrl: API_URL,
    clockOffsetMs: await createServerClock(API_URL).getOffsetMs(),
    deviceName,
    ioTracker,
    settings,
  });
  simulateDriving({clock: adapters.clock, settings});
  // A known device id lets a test start a work day that this phone tracks.
  await adapters.storage.setMany({[DEVICE_ID_KEY]: JSON.stringify(deviceName)});

  const application = createApplication(adapters);
  const Root = () => <App adapters={adapters} application={application} />;
  AppRegistry.registerComponent('Fieldstride', () => Root);
  applyFontScale(settings.getState().fontScale);
  disableNativeDriver();
  // A phone has its fonts before the first layout.
  await Promise.all(fontLoads);
  let root = mountApp();

  function remountApp(link) {
    root.unmount();
    openLink(link);
    root = mountApp();
  }

  const phone = {
    adapters,
    application,
    ioTracker,
    settings,
    openLink,
    remountApp,
  };
  createRoot(document.getElementById('system')).render(
    <SystemOverlay phone={phone} />,
  );
  return phone;
}

// The control panel and the end-to-end tests operate the phone through this.
window.phonePromise = startPhone(new URLSearchParams(location.search));
