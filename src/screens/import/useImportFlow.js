import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {findUnmappedField} from '../../domain/imports';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {translateError} from '../../i18n/translateError';
import {useAdapters} from '../../providers/ApplicationProvider';
import {syncNow} from '../../store/commands/queue';
import {uploadImportFile} from '../../store/commands/spreadsheets';

const PREVIOUS_STEPS = {mapping: 'file', preview: 'mapping'};
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, Back calls `onBack`. Other navigation, such as a deep link, still leaves. */
function useBackInterceptor(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data: {action}}) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBack()
      : navigation.dispatch(action),
  );
}

/** Runs one action at a time, and keeps its error while the screen is open. */
function useStepAction() {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [error, setError] = useState(null);
  const clearError = () => setError(null);

  function runAction(action) {
    clearError();
    return action();
  }

  const onError = cause =>
    navigation.isFocused()
      ? setError(cause)
      : showSnackbar(translateError(cause));
  return {...useAsyncAction(runAction, {onError}), error, clearError};
}

/**
 * Holds the state of an import, whose `step` goes from `file` through `mapping`,
 * `preview`, `importing` and `downloading` to `done`. The server keeps nothing
 * between requests, so each one sends the file and every option again.
 */
export function useImportFlow(entity) {
  const {i18n} = useTranslation();
  const {files} = useAdapters();
  const dispatch = useDispatch();
  const [step, setStep] = useState('file');
  const [{request, report}, setResult] = useState({});
  const [uploadRatio, setUploadRatio] = useState(0);
  const {run, isRunning, error, clearError} = useStepAction();

  useBackInterceptor(step in PREVIOUS_STEPS, () => {
    clearError();
    setStep(PREVIOUS_STEPS[step]);
  });

  async function sendRequest(nextRequest, nextStep) {
    setUploadRatio(0);
    const nextReport = await dispatch(
      uploadImportFile({
        ...nextRequest,
        entity,
        language: i18n.language,
        onUploadProgress: setUploadRatio,
      }),
    );
    setResult({request: nextRequest, report: nextReport});
    setStep(findUnmappedField(nextReport) ? 'mapping' : nextStep);
  }

  async function pickFile() {
    setUploadRatio(0);
    const file = await files.pickDocument();
    if (file) {
      await sendRequest({file, dryRun: true}, 'mapping');
    }
  }

  async function importRows() {
    setStep('importing');
    try {
      await sendRequest({...request, dryRun: false}, 'downloading');
    } catch (cause) {
      setStep('preview');
      throw cause;
    }
    await dispatch(syncNow());
    setStep('done');
  }

  return {
    entity,
    step,
    request,
    report,
    uploadRatio,
    isRunning,
    error,
    pickFile: () => run(pickFile),
    selectSheet: sheetName =>
      run(() =>
        sendRequest({file: request.file, sheetName, dryRun: true}, 'mapping'),
      ),
    loadPreview: options =>
      run(() => sendRequest({...request, ...options}, 'preview')),
    importRows: () => run(importRows),
  };
}
