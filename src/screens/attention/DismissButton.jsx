import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {RowButton} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {
  dismissAttentionItem,
  restoreAttentionItem,
} from '../../store/commands/attentionItem';
import {spacing} from '../../theme/metrics';

export function DismissButton({item}) {
  const {t} = useTranslation('attention');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const {run: restoreItem} = useAsyncAction(() =>
    dispatch(restoreAttentionItem(item)),
  );
  const {run: dismissItem} = useAsyncAction(async () => {
    await dispatch(dismissAttentionItem(item));
    showSnackbar(t('dismissed'), {label: t('undo'), onPress: restoreItem});
  });

  return (
    <RowButton
      icon="close"
      label={t('dismiss')}
      onPress={dismissItem}
      iconStyle={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginHorizontal: -spacing.md},
});
