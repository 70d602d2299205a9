import {getIn, setIn, useFormik, validateYupSchema} from 'formik';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {ValidationError} from 'yup';
import {translateError} from '../i18n/translateError';
import {translateValidationError} from '../i18n/translateValidationError';
import {useAsyncAction} from './useAsyncAction';

function addFieldError(errors, error) {
  return getIn(errors, error.path)
    ? errors
    : setIn(errors, error.path, () => translateValidationError(error));
}

async function getFieldErrors(validationSchema, values) {
  try {
    await validateYupSchema(values, validationSchema);
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner.reduce(addFieldError, {});
  }
}

/**
 * Formik with a `submitForm` that ignores a double tap. An error thrown by
 * `onSubmit` goes to the field that `error.field` names, or else becomes
 * `failureMessage`. Each of `formik.errors` is a function that returns its
 * message in the current language.
 */
export function useForm({validationSchema, ...formikOptions}) {
  const [failure, setFailure] = useState(null);
  const formik = useFormik({
    ...formikOptions,
    validate: values =>
      validationSchema && getFieldErrors(validationSchema, values),
  });

  function showFailure(error) {
    if (error.field && getIn(formik.values, error.field) !== undefined) {
      formik.setFieldError(error.field, () => translateError(error));
    } else {
      setFailure(error);
    }
  }

  function submitForm() {
    Keyboard.dismiss();
    setFailure(null);
    return formik.submitForm();
  }

  const {run} = useAsyncAction(submitForm, {onError: showFailure});

  return {
    formik: {...formik, submitForm: run, handleSubmit: run},
    failureMessage: failure && translateError(failure),
  };
}
