import {useField} from 'formik';

/** Binds an input to the surrounding form. `error` appears once the field is touched. */
export function useFormField(name) {
  const [{value}, {error, touched}, {setValue, setTouched}] = useField(name);
  return {
    value,
    error: touched && typeof error === 'function' ? error() : undefined,
    setValue,
    // Every change already validates; validating here would use stale values.
    markTouched: () => setTouched(true, false),
  };
}
