import {useFormField} from '../../hooks/useFormField';
import {FieldFrame} from '../inputs/FieldFrame';
import {Stepper} from '../inputs/Stepper';
import {Row} from '../layout/Row';

export function StepperField({name, label, min, max, ...frameProps}) {
  const {value, error, setValue} = useFormField(name);
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <Row>
        <Stepper
          label={label}
          value={value}
          onChange={setValue}
          min={min}
          max={max}
        />
      </Row>
    </FieldFrame>
  );
}
