import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ReasonSheet, Row} from '../../components';
import {ChoiceChip} from '../../components/filters/ChoiceChip';
import {useFormField} from '../../hooks/useFormField';
import {useRecord} from '../../hooks/useRecord';
import {useSnackbar} from '../../hooks/useSnackbar';
import {skipStop} from '../../store/commands/dispatch';

const PRESET_REASONS = ['closed', 'absent', 'refused', 'outOfStock'];

/** Fills the sheet's text field in one tap. */
function PresetReasonChips() {
  const {t} = useTranslation('dispatches');
  const {value, setValue} = useFormField('text');
  return (
    <Row rowGap="none" isWrapping>
      {PRESET_REASONS.map(name => t(`marks.skip.reasons.${name}`)).map(
        reason => (
          <ChoiceChip
            key={reason}
            label={reason}
            isSelected={reason === value}
            onPress={() => setValue(reason)}
          />
        ),
      )}
    </Row>
  );
}

export function SkipStopSheet({dispatchId, stop, onClose}) {
  const {t} = useTranslation('dispatches');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const client = useRecord('client', stop.clientId);

  async function saveSkip(reason) {
    await dispatch(skipStop(dispatchId, stop, reason));
    showSnackbar(t('marks.skip.saved', {number: stop.seq}));
  }

  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title={t('marks.skip.title', {name: client?.name})}
      message={t('marks.skip.message')}
      label={t('common:fields.reason')}
      confirmLabel={t('marks.skip.confirm')}
      onConfirm={saveSkip}>
      <PresetReasonChips />
    </ReasonSheet>
  );
}
