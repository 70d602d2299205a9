import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {CancellationSheet, LinkButton} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useSheet} from '../../hooks/useSheet';
import {cancelDispatch} from '../../store/commands/dispatch';

/** Cancels an open dispatch, or plans a closed one again. */
export function SupervisorAction({dispatchId, isOpen}) {
  const {t} = useTranslation('dispatches');
  const navigation = useNavigation();
  const sheet = useSheet();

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
      <CancellationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        namespace="dispatches"
        message={t('cancel.message')}
        isOptional
        cancelRecord={reason => cancelDispatch(dispatchId, reason)}
      />
    </>
  );
}
