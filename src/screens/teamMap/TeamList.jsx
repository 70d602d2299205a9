import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText, Column, EmptyState, IconDisc} from '../../components';
import {ListPlaceholder} from '../../components/lists/listStates';
import {VirtualList} from '../../components/lists/VirtualList';
import {ROLES} from '../../constants/roles';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {selectCurrentUser} from '../../store/selectors/session';
import {spacing} from '../../theme/metrics';
import {TeamMemberRow} from './TeamMemberRow';

/** `members` are those that match the search; `hasTeam` ignores the search. */
export function TeamList({members, query, hasTeam, onMemberPress}) {
  const {t} = useTranslation('team');
  const {formatAge} = useFormatters();
  const refreshControl = useRefreshControl(query.refresh);

  function renderMember({item: member, index}) {
    return (
      <TeamMemberRow
        {...member}
        ageText={member.positionTimeMs && formatAge(member.positionTimeMs)}
        hasDivider={index > 0}
        onPress={onMemberPress}
      />
    );
  }

  const placeholder = hasTeam ? (
    <Column align="center" style={styles.noMatches}>
      <IconDisc icon="account-search-outline" size={56} />
      <AppText color="textSecondary" align="center">
        {t('noMatches')}
      </AppText>
    </Column>
  ) : (
    <ListPlaceholder
      {...query}
      onRetry={query.refresh}
      emptyState={<NoTeamState />}
    />
  );

  return (
    <VirtualList
      data={members}
      renderItem={renderMember}
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

function NoTeamState() {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectCurrentUser).role === ROLES.admin;
  const inviteAction = {
    label: t('empty.invite'),
    icon: 'plus',
    onPress: () => navigation.navigate(ROUTES.userForm),
  };

  return (
    <EmptyState
      icon="account-group-outline"
      title={t('empty.title')}
      message={t(isAdmin ? 'empty.adminMessage' : 'empty.managerMessage')}
      action={isAdmin ? inviteAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  noMatches: {flexGrow: 1, justifyContent: 'center'},
  placeholder: {flex: 1, padding: spacing.lg},
});
