import {useObservable} from '../useObservable';
import {Section, SegmentedControl, Switch} from './controls';

const FAULT_OPTIONS = [
  [null, 'OK'],
  ['slow', 'Slow'],
  ['error', '503'],
  ['timeout', 'Timeout'],
  ['lostResponse', 'Lost reply'],
];

export function NetworkSection({phone: {settings}}) {
  const {isOffline, serverFault} = useObservable(settings);

  return (
    <Section icon="wifi" title="Network">
      <Switch
        label="Airplane mode"
        isOn={isOffline}
        onChange={isOn => settings.updateState({isOffline: isOn})}
      />
      <SegmentedControl
        label="Server"
        options={FAULT_OPTIONS}
        value={serverFault}
        onChange={fault => settings.updateState({serverFault: fault})}
      />
    </Section>
  );
}
