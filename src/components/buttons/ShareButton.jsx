import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAdapters} from '../../providers/ApplicationProvider';
import {IconButton} from './IconButton';

/** Opens the phone's share sheet with `createContent()`, which returns `{title, text}`. */
export function ShareButton({createContent}) {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const {run} = useAsyncAction(() => sharing.shareText(createContent()));
  return (
    <IconButton
      icon="share-variant-outline"
      color="link"
      label={t('actions.share')}
      onPress={run}
    />
  );
}
