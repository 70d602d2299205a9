import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCard, SectionHeader} from '../../components';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {useWorkDate} from '../../hooks/useWorkDate';
import {selectCurrentDispatches} from '../../store/selectors/dispatch';
import {DispatchRow} from './DispatchRow';

/** Today's and overdue dispatches: the user's own and, for a supervisor, the team's. */
export function HomeDispatchSection() {
  const {t} = useTranslation('dispatches');
  const navigation = useNavigation();
  const workDate = useWorkDate();
  const dispatches = useSelector(state =>
    selectCurrentDispatches(state, workDate),
  );

  return (
    dispatches.length > 0 && (
      <>
        <SectionHeader
          title={t('title')}
          action={{
            label: t('common:actions.seeAll'),
            accessibilityLabel: t('seeAll'),
            onPress: () => navigation.navigate(ROUTES.dispatches),
          }}
        />
        <ListCard>
          {dispatches.slice(0, MAX_SECTION_ROW_COUNT).map(dispatch => (
            <DispatchRow key={dispatch.id} dispatch={dispatch} />
          ))}
        </ListCard>
      </>
    )
  );
}
