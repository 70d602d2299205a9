import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useAdapters} from '../../providers/ApplicationProvider';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Column} from '../layout/Column';
import {BottomSheet} from './BottomSheet';

function clampValue(value, minimum, maximum) {
  if (minimum && value < minimum) {
    return minimum;
  }
  return maximum && value > maximum ? maximum : value;
}

function OpenDateSheet({
  mode = 'date',
  title,
  value,
  minimum,
  maximum,
  isClearable = false,
  onSelect,
  onClose,
}) {
  const {t, i18n} = useTranslation();
  const {DatePicker} = useAdapters();
  const {isDark} = useAppTheme();
  const [pickedValue, setPickedValue] = useState(value);
  const allowedValue = clampValue(pickedValue, minimum, maximum);

  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  const footer = (
    <ButtonRow>
      {isClearable && (
        <Button
          variant="outline"
          label={t('actions.clear')}
          onPress={() => selectValue('')}
        />
      )}
      <Button
        label={t('actions.done')}
        onPress={() => selectValue(allowedValue)}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet isOpen title={title} footer={footer} onClose={onClose}>
      <Column align="center">
        <DatePicker
          mode={mode}
          value={allowedValue}
          minimum={minimum}
          maximum={maximum}
          onChange={setPickedValue}
          languageTag={i18n.language}
          isDark={isDark}
        />
      </Column>
    </BottomSheet>
  );
}

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time, by `mode`. Clearing selects ''. */
export function DateSheet({isOpen, ...sheetProps}) {
  return isOpen ? <OpenDateSheet {...sheetProps} /> : null;
}
