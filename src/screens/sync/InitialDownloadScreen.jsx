import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {AppText, Button, Column, Logo, Notice, Row} from '../../components';
import {SYNC_PROBLEM_STYLES} from '../../constants/syncProblems';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useStyles} from '../../hooks/useStyles';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useApplication} from '../../providers/ApplicationProvider';
import {
  selectSyncProblem,
  selectSyncStatus,
} from '../../store/selectors/syncStatus';

export function InitialDownloadScreen() {
  const {t} = useTranslation('sync');
  const styles = useStyles(createStyles);
  const {run: signOut} = useAsyncAction(useApplication().signOut);
  const {isSyncing, downloadedRecordCount} = useSelector(selectSyncStatus);
  const problem = useSelector(selectSyncProblem);

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column align="center">
          <Logo />
          <AppText role="heading" variant="title" align="center">
            {t('download.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('download.message')}
          </AppText>
        </Column>
        {problem && !isSyncing ? (
          <DownloadProblem problem={problem} />
        ) : (
          <DownloadProgress recordCount={downloadedRecordCount} />
        )}
      </ScrollView>
      <Button
        variant="text"
        isCompact
        label={t('download.signOut')}
        onPress={signOut}
        style={styles.signOut}
      />
    </SafeAreaView>
  );
}

function DownloadProgress({recordCount}) {
  const {t} = useTranslation('sync');
  const {colors} = useAppTheme();
  return (
    <Row aria-live="polite" justify="center">
      <ActivityIndicator color={colors.link} aria-label={t('common:loading')} />
      <AppText variant="label" color="link">
        {t('download.progress', {count: recordCount})}
      </AppText>
    </Row>
  );
}

function DownloadProblem({problem}) {
  const {t} = useTranslation('sync');
  const {refresh} = useSyncRefresh();
  return (
    <Column>
      <Notice
        {...SYNC_PROBLEM_STYLES[problem]}
        title={t(`problems.${problem}.title`)}
        message={t(`problems.${problem}.advice`)}
      />
      <Button label={t('common:actions.retry')} onPress={refresh} />
    </Column>
  );
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.card},
    content: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.xl,
      padding: spacing.xl,
    },
    signOut: {alignSelf: 'center', marginBottom: spacing.md},
  });
