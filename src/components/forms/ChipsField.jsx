import {useFormField} from '../../hooks/useFormField';
import {ChoiceChip} from '../filters/ChoiceChip';
import {FieldFrame} from '../inputs/FieldFrame';
import {Row} from '../layout/Row';

/** With `isMultiple`, its value is an array in the order of `options`. */
export function ChipsField({name, options, isMultiple = false, ...frameProps}) {
  const {value, error, setValue} = useFormField(name);
  const selectedValues = isMultiple ? value : [value];
  const isSelected = option => selectedValues.includes(option.value);

  function toggleOption(toggledOption) {
    const selectedOptions = options.filter(option =>
      option === toggledOption ? !isSelected(option) : isSelected(option),
    );
    setValue(selectedOptions.map(option => option.value));
  }

  return (
    <FieldFrame error={error} {...frameProps}>
      <Row rowGap="none" isWrapping>
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isSelected(option)}
            onPress={() =>
              isMultiple ? toggleOption(option) : setValue(option.value)
            }
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
