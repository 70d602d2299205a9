import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Card,
  Column,
  LinkButton,
  ListCard,
  ListRow,
  ProgressBar,
  Row,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {saveUserValue} from '../../store/commands/localRecords';
import {
  selectIsSetupOpen,
  selectSetupSteps,
  SETUP_HIDDEN_KEY,
} from '../../store/selectors/setup';

const STEPS = {
  team: {
    icon: 'account-multiple-plus-outline',
    tone: 'info',
    routeName: ROUTES.users,
  },
  clients: {
    icon: 'storefront-outline',
    tone: 'warning',
    routeName: ROUTES.clients,
  },
  products: {
    icon: 'package-variant-closed',
    tone: 'accent',
    routeName: ROUTES.products,
  },
};

/** Each step is ticked off by its first record. */
export function SetupChecklist() {
  const isOpen = useSelector(selectIsSetupOpen);
  const steps = useSelector(selectSetupSteps);
  return (
    isOpen && (
      <>
        <SetupProgress
          doneCount={steps.filter(step => step.isDone).length}
          stepCount={steps.length}
        />
        <ListCard>
          {steps.map(step => (
            <StepRow key={step.name} {...step} />
          ))}
        </ListCard>
      </>
    )
  );
}

function SetupProgress({doneCount, stepCount}) {
  const {t} = useTranslation('dashboard');
  const dispatch = useDispatch();
  const {run: hideChecklist} = useAsyncAction(() =>
    dispatch(saveUserValue(SETUP_HIDDEN_KEY, true)),
  );
  const progressText = t('setup.progress', {doneCount, stepCount});
  return (
    <Card variant="primary">
      <Column gap="xs">
        <AppText role="heading" variant="header" color="onPrimary">
          {t('setup.title')}
        </AppText>
        <AppText color="onPrimary">{t('setup.message')}</AppText>
      </Column>
      <ProgressBar
        isInverse
        progress={doneCount / stepCount}
        label={progressText}
      />
      <Row justify="space-between" isWrapping>
        <AppText variant="detail" color="onPrimary">
          {progressText}
        </AppText>
        <LinkButton
          label={t('setup.hide')}
          color="onPrimary"
          isUnderlined
          onPress={hideChecklist}
        />
      </Row>
    </Card>
  );
}

function StepRow({name, isDone}) {
  const {t} = useTranslation('dashboard');
  const navigation = useNavigation();
  const {icon, tone, routeName} = STEPS[name];
  return (
    <ListRow
      icon={isDone ? 'check' : icon}
      tone={isDone ? 'success' : tone}
      title={t(`setup.${name}.title`)}
      subtitle={t(isDone ? 'setup.done' : `setup.${name}.message`)}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
