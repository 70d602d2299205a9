import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../sheets/ConfirmationSheet';

/** While `isEnabled`, asks before any navigation that would close the screen. */
export function DiscardGuard({isEnabled}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({data}) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      cancelLabel={t('form.keepEditing')}
      confirmLabel={t('actions.discard')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
}
