import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {createPhoneUrl, DEFAULT_SIZE, parseSize} from '../phoneUrl';
import {AppSection} from './AppSection';
import {ClockSection} from './ClockSection';
import {SegmentedControl} from './controls';
import {InboxSection} from './InboxSection';
import {LocationSection} from './LocationSection';
import {NetworkSection} from './NetworkSection';
import {PermissionsSection} from './PermissionsSection';
import {SignInSection} from './SignInSection';
import {useUrlParameter} from './useUrlParameter';

const FRAME_MARGIN_PX = 56;
const SIZE_OPTIONS = [
  ['320x568', 'Small'],
  [DEFAULT_SIZE, 'Medium'],
  ['430x932', 'Large'],
];
const THEME_OPTIONS = [
  ['light', 'Light'],
  ['dark', 'Dark'],
];

export function ControlPanel() {
  const [deviceName, setDeviceName] = useUrlParameter('device', 'default');
  const [size, setSize] = useUrlParameter('size', DEFAULT_SIZE);
  const [theme, setTheme] = useUrlParameter('theme', 'light');
  const [link] = useUrlParameter('link', '');
  const [launchCount, setLaunchCount] = useState(0);
  const [phone, setPhone] = useState(null);

  const {width, height} = parseSize(size);
  const availableHeight = useWindowDimensions().height - FRAME_MARGIN_PX;
  const scale = Math.min(1, availableHeight / height);

  const restartApp = () => setLaunchCount(launchCount + 1);

  function selectDevice(name) {
    setDeviceName(name);
    restartApp();
  }

  return (
    <main>
      <aside>
        <h1>
          Fieldstride <small>preview</small>
        </h1>
        <SignInSection
          phone={phone}
          deviceName={deviceName}
          onSelectDevice={selectDevice}
        />
        <InboxSection />
        {phone && (
          <AppSection phone={phone} onRestart={restartApp}>
            <SegmentedControl
              label="Size"
              options={SIZE_OPTIONS}
              value={size}
              onChange={setSize}
            />
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={theme}
              onChange={setTheme}
            />
          </AppSection>
        )}
      </aside>
      <div
        className="phone-frame"
        style={{width: width * scale, height: height * scale}}>
        <iframe
          key={launchCount}
          title="Phone"
          src={createPhoneUrl({deviceName, link})}
          style={{
            width,
            height,
            transform: `scale(${scale})`,
            colorScheme: theme,
          }}
          onLoad={event =>
            event.target.contentWindow.phonePromise?.then(setPhone)
          }
        />
      </div>
      <aside>
        {phone && (
          <>
            <ClockSection phone={phone} />
            <LocationSection phone={phone} />
            <NetworkSection phone={phone} />
            <PermissionsSection phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
}
