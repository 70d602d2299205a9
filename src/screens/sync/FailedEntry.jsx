import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  AppText,
  Button,
  ButtonRow,
  Column,
  ConfirmationSheet,
  Notice,
} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {
  discardItems,
  discardPhoto,
  retryItems,
  retryPhoto,
} from '../../store/commands/queue';
import {describeFailure, listTypedContent} from './itemDescriptions';
import {SyncEntryRow} from './SyncEntryRow';

// Sending the same file again cannot succeed.
const PERMANENT_ERROR_CODES = ['invalidPhoto', 'photoFileMissing'];

/** A rejected entry with its content, the reason, and Discard and Try again. */
export function FailedEntry({entry}) {
  const {t} = useTranslation('sync');
  const formatters = useFormatters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const discardSheet = useSheet();
  const {items, photo} = entry;
  const itemIds = items.map(item => item.id);
  const content = items.flatMap(item => listTypedContent(item.payload));

  const canRetry = !PERMANENT_ERROR_CODES.includes(entry.lastError.code);
  const retry = useAsyncAction(async () => {
    await dispatch(photo ? retryPhoto(photo) : retryItems(itemIds));
    showSnackbar(t('retrying'));
  });

  async function discardEntry() {
    await dispatch(photo ? discardPhoto(photo.id) : discardItems(itemIds));
    showSnackbar(t('discard.done'));
  }

  return (
    <>
      <Column>
        <SyncEntryRow entry={entry} />
        {content.length > 0 && (
          <AppText color="textSecondary" selectable>
            {content.join('\n')}
          </AppText>
        )}
        <Notice tone="error" message={describeFailure(entry, formatters)} />
        <ButtonRow>
          <Button
            variant="outline"
            isCompact
            label={t('common:actions.discard')}
            isDisabled={retry.isRunning}
            onPress={discardSheet.open}
          />
          {canRetry && (
            <Button
              isCompact
              label={t('common:actions.retry')}
              isLoading={retry.isRunning}
              onPress={retry.run}
            />
          )}
        </ButtonRow>
      </Column>
      <ConfirmationSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t('discard.title')}
        message={t('discard.message', {context: entry.kind})}
        confirmLabel={t('common:actions.discard')}
        cancelLabel={t('discard.keep')}
        isDestructive
        onConfirm={discardEntry}
      />
    </>
  );
}
