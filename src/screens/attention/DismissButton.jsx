import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {IconButton} from '../../components';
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
    <IconButton
      icon="close"
      size={20}
      color="textSecondary"
      label={t('dismiss')}
      onPress={dismissItem}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginHorizontal: -spacing.md},
});
