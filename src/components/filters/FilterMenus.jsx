import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet} from '../../hooks/useSheet';
import {SelectionSheet} from '../sheets/SelectionSheet';
import {ChipScroller} from './ChipScroller';
import {ChoiceChip} from './ChoiceChip';

function FilterMenu({label, options, value, onChange}) {
  const {t} = useTranslation();
  const sheet = useSheet();
  const sheetOptions = useMemo(
    () => [{value: undefined, label: t('all')}, ...options],
    [options, t],
  );
  return (
    <>
      <ChoiceChip
        role="button"
        hasMenu
        label={options.find(option => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={sheetOptions}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

/**
 * A chip for each filter of a list, which opens its options in a sheet.
 *
 * @param {object} props
 * @param {Array<{name: string, label: string, options: object[]}>} props.menus
 * @param {object} props.values By menu name; undefined stands for "All".
 * @param {(changedValues: object) => void} props.onChange
 */
export function FilterMenus({menus, values, onChange}) {
  return (
    <ChipScroller>
      {menus.map(({name, label, options}) => (
        <FilterMenu
          key={name}
          label={label}
          options={options}
          value={values[name]}
          onChange={value => onChange({[name]: value})}
        />
      ))}
    </ChipScroller>
  );
}
