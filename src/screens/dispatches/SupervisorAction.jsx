import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {LinkButton, ReasonSheet} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {cancelDispatch} from '../../store/commands/dispatch';

/** Cancels an open dispatch, or plans a closed one again. */
export function SupervisorAction({dispatchId, isOpen}) {
  const {t} = useTranslation('dispatches');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function saveCancellation(reason) {
    await dispatch(cancelDispatch(dispatchId, reason));
    showSnackbar(t('cancel.saved'));
  }

  if (!isOpen) {
    return (
      <LinkButton
        label={t('detail.replan')}
        onPress={() =>
          navigation.navigate(ROUTES.dispatchForm, {sourceId: dispatchId})
        }
      />
    );
  }
  return (
    <>
      <LinkButton
        color="error"
        label={t('cancel.label')}
        onPress={sheet.open}
      />
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('cancel.title')}
        message={t('cancel.message')}
        label={t('fields.reason')}
        isOptional
        isDestructive
        cancelLabel={t('cancel.dismiss')}
        confirmLabel={t('cancel.label')}
        onConfirm={saveCancellation}
      />
    </>
  );
}
