/** @param {import('../../../src/native/adapterTypes').DatePickerProps} props */
export function DatePicker({mode, value, minimum, maximum, onChange, isDark}) {
  // The native wheel never yields an empty or out-of-range value.
  function handleChange({target}) {
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      className={isDark ? 'date-picker dark' : 'date-picker'}
      data-testid="date-picker"
      type={mode}
      defaultValue={value}
      min={minimum}
      max={maximum}
      required
      onChange={handleChange}
    />
  );
}
