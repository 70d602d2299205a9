import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  Avatar,
  Card,
  FormScreen,
  ListRow,
  SelectionSheet,
} from '../../components';
import {StopListField} from '../../components/stops/StopListField';
import {sortBy} from '../../domain/sorting';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {setVisitPlan} from '../../store/commands/visitPlan';
import {selectUserPlans} from '../../store/selectors/visitPlan';

export function WeekdayPlanForm({owner, weekday, clientIds}) {
  const {t} = useTranslation('visitPlans');
  const {formatWeekday} = useFormatters();
  const dispatch = useDispatch();
  const copySheet = useSheet();
  const otherPlans = useSelector(state =>
    selectUserPlans(state, owner.id),
  ).filter(plan => plan.weekday !== weekday && plan.clientIds.length > 0);
  const copyOptions = sortBy(otherPlans, plan => plan.weekday).map(plan => ({
    value: plan.id,
    label: formatWeekday(plan.weekday, 'long'),
    detail: t('stops:count', {count: plan.clientIds.length}),
  }));
  const getClientIds = planId =>
    otherPlans.find(plan => plan.id === planId).clientIds;

  return (
    <FormScreen
      title={formatWeekday(weekday, 'long')}
      layout="fill"
      background="page"
      initialValues={{clientIds}}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
      onSubmit={values =>
        dispatch(setVisitPlan({userId: owner.id, weekday, ...values}))
      }>
      {({setFieldValue}) => (
        <>
          <StopListField
            name="clientIds"
            emptyHint={t('form.emptyHint')}
            headerAction={
              otherPlans.length > 0 && {
                label: t('form.copy'),
                onPress: copySheet.open,
              }
            }
            header={
              <Card>
                <ListRow
                  leading={<Avatar name={owner.name} />}
                  title={owner.name}
                  subtitle={t('form.historyHint')}
                />
              </Card>
            }
          />
          <SelectionSheet
            isOpen={copySheet.isOpen}
            onClose={copySheet.close}
            title={t('form.copyTitle')}
            options={copyOptions}
            onSelect={planId =>
              setFieldValue('clientIds', getClientIds(planId))
            }
          />
        </>
      )}
    </FormScreen>
  );
}
