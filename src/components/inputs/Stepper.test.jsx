import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {ThemeProvider} from 'react-native-paper';
import {i18n} from '../../i18n';
import {createTheme} from '../../theme/createTheme';
import {Stepper} from './Stepper';

const theme = createTheme({isDark: false, isMotionReduced: true});

function renderStepper(overrides) {
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <Stepper
          label="Iced tea"
          value={5}
          min={1}
          max={20}
          onChange={onChange}
          {...overrides}
        />
      </ThemeProvider>
    </I18nextProvider>,
  );
  return {onChange, input: screen.getByLabelText('Iced tea')};
}

it('increases the value by one', () => {
  const {onChange} = renderStepper();

  fireEvent.press(screen.getByLabelText('Increase Iced tea'));

  expect(onChange).toHaveBeenCalledWith(6);
});

it('disables decreasing at the minimum', () => {
  renderStepper({value: 1});

  expect(screen.getByLabelText('Decrease Iced tea')).toBeDisabled();
});

it('limits a typed value to the maximum', () => {
  const {onChange, input} = renderStepper();

  fireEvent.changeText(input, '55');

  expect(onChange).toHaveBeenCalledWith(20);
});

it.each(['', '0', '1.5', '-2'])('keeps the value when "%s" is typed', text => {
  const {onChange, input} = renderStepper();

  fireEvent.changeText(input, text);

  expect(onChange).not.toHaveBeenCalled();
});

it('shows the value again when the input is left empty', () => {
  const {input} = renderStepper();

  fireEvent.changeText(input, '');
  fireEvent(input, 'blur');

  expect(input).toHaveDisplayValue('5');
});
