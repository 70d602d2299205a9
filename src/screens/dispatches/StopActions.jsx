import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ButtonRow} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useAdapters} from '../../providers/ApplicationProvider';
import {
  arriveAtStop,
  deliverStop,
  reopenStop,
} from '../../store/commands/dispatch';
import {SkipStopSheet} from './SkipStopSheet';

// A saved mark replaces the pressed button, and a double tap must not press the new one.
const DOUBLE_TAP_INTERVAL_MS = 500;

const MARK_THUNKS = {
  arrive: arriveAtStop,
  deliver: deliverStop,
  reopen: reopenStop,
};

/** The actions that take one tap, the usual one first. */
const ACTIONS_BY_STATE = {
  pending: ['arrive', 'deliver'],
  arrived: ['deliver'],
  skipped: ['reopen'],
};

/** The buttons of an undelivered stop. `isInverse` is for use on the primary colour. */
export function StopActions({dispatchId, stop, isInverse = false}) {
  const {t} = useTranslation('dispatches');
  const {clock} = useAdapters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const [savingAction, setSavingAction] = useState(null);
  const [stopToSkip, setStopToSkip] = useState(null);

  const {run: markStop, isRunning} = useAsyncAction(async action => {
    setSavingAction(action);
    await dispatch(MARK_THUNKS[action](dispatchId, stop));
    setSavingAction(null);
    await new Promise(resolve =>
      clock.setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS),
    );
    showSnackbar(t(`marks.${action}.saved`, {number: stop.seq}));
  });

  const [mainVariant, otherVariant] = isInverse
    ? ['inverse', 'inverseOutline']
    : ['primary', 'outline'];

  return (
    <>
      <ButtonRow>
        {ACTIONS_BY_STATE[stop.state].map((action, index) => (
          <Button
            key={action}
            variant={index === 0 ? mainVariant : otherVariant}
            isCompact={isInverse}
            label={t(`marks.${action}.label`)}
            isLoading={isRunning && savingAction === action}
            onPress={() => markStop(action)}
          />
        ))}
        {stop.state !== 'skipped' && (
          <Button
            variant={otherVariant}
            isCompact={isInverse}
            label={t('marks.skip.label')}
            onPress={() => !isRunning && setStopToSkip(stop)}
          />
        )}
      </ButtonRow>
      {stopToSkip && (
        <SkipStopSheet
          dispatchId={dispatchId}
          stop={stopToSkip}
          onClose={() => setStopToSkip(null)}
        />
      )}
    </>
  );
}
