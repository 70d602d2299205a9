import {useTranslation} from 'react-i18next';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {UnderlineTabs} from './UnderlineTabs';

const SCOPES = ['mine', 'team'];

/** The Mine and Team tabs of a list. Renders nothing for an employee. */
export function ScopeTabs({value, onChange}) {
  const {t} = useTranslation();
  const isSupervisor = useIsSupervisor();
  const options = SCOPES.map(scope => ({
    value: scope,
    label: t(`scopes.${scope}`),
  }));
  return (
    isSupervisor && (
      <UnderlineTabs options={options} value={value} onChange={onChange} />
    )
  );
}
