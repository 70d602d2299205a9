import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {explainRecord} from '../../store/commands/explanation';
import {selectUserId} from '../../store/selectors/session';
import {Button} from '../buttons/Button';
import {Notice} from '../feedback/Notice';
import {ReasonSheet} from '../sheets/ReasonSheet';

/**
 * The explanation of a work day or a visit, which its owner can add, edit or
 * remove. Others see nothing until there is one.
 */
export function Explanation({entity, record}) {
  const {t} = useTranslation('timeline');
  const {formatDateTime} = useFormatters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const isOwner = useSelector(selectUserId) === record.userId;
  const {explanation, explainedAt} = record;

  async function saveExplanation(text) {
    await dispatch(explainRecord(entity, record, text));
    showSnackbar(t(text ? 'explanation.saved' : 'explanation.removed'));
  }

  return (
    <>
      {Boolean(explanation) && (
        <Notice
          tone="accent"
          title={t('explanation.title', {time: formatDateTime(explainedAt)})}
          message={explanation}
          action={
            isOwner && {label: t('explanation.edit'), onPress: sheet.open}
          }
        />
      )}
      {!explanation && isOwner && (
        <Button
          variant="outline"
          isCompact
          icon="comment-text-outline"
          label={t(`explanation.${entity}.action`)}
          onPress={sheet.open}
        />
      )}
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`explanation.${entity}.action`)}
        message={t(
          explanation ? 'explanation.editMessage' : 'explanation.message',
        )}
        label={t('explanation.label')}
        placeholder={t(`explanation.${entity}.placeholder`)}
        initialText={explanation ?? ''}
        isOptional={Boolean(explanation)}
        confirmLabel={t('common:actions.save')}
        onConfirm={saveExplanation}
      />
    </>
  );
}
