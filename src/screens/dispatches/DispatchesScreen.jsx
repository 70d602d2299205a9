import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddButton, EmptyState, PagedRecordList, Screen} from '../../components';
import {ScopedListToolbar} from '../../components/filters/ScopedListToolbar';
import {ROUTES} from '../../constants/routes';
import {matchesDispatchFilter} from '../../domain/dispatches';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useScopedRecords} from '../../hooks/useScopedRecords';
import {
  selectDispatchCount,
  selectDispatches,
} from '../../store/selectors/dispatch';
import {DispatchRow} from './DispatchRow';

const FILTER_NAMES = ['clientId', 'userId'];

const getDate = dispatch => dispatch.date;
const renderRow = dispatch => <DispatchRow dispatch={dispatch} />;

export function DispatchesScreen({navigation}) {
  const {t} = useTranslation('dispatches');
  const dispatches = useSelector(selectDispatches);
  const list = useScopedRecords('dispatch', dispatches, FILTER_NAMES, {
    matchesFilter: matchesDispatchFilter,
  });
  const addAction = useIsSupervisor() && {
    label: t('form.title'),
    icon: 'plus',
    onPress: () => navigation.navigate(ROUTES.dispatchForm),
  };

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={<ScopedListToolbar list={list} />}
      floatingAction={
        addAction && !list.showsEmptyState && <AddButton {...addAction} />
      }>
      <PagedRecordList
        key={JSON.stringify(list.filters)}
        records={list.records}
        paging={list.paging}
        isFiltered={list.isFiltered}
        getDate={getDate}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="truck-outline"
            title={t(`empty.${list.scope}.title`)}
            message={t(`empty.${list.scope}.message`)}
            action={list.scope === 'team' && addAction}
          />
        }
      />
    </Screen>
  );
}

export function useDispatchesCaption() {
  const {t} = useTranslation('dispatches');
  const plannedCount = useSelector(state =>
    selectDispatchCount(state, 'planned'),
  );
  const startedCount = useSelector(state =>
    selectDispatchCount(state, 'inProgress'),
  );
  return startedCount > 0
    ? t('caption.inProgress', {count: startedCount})
    : t('caption.planned', {count: plannedCount});
}
