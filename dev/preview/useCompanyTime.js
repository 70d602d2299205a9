import {useEffect, useState} from 'react';
import {SECOND_MS} from '../../src/domain/time';
import {selectTimeZone} from '../../src/store/selectors/session';
import {selectHasReplica} from '../../src/store/selectors/syncStatus';

function getCompanyTime({adapters, application}) {
  const state = application.getState().session?.store.getState();
  const hasCompany = state && selectHasReplica(state);
  return {
    timeMs: adapters.clock.getTime(),
    timeZone: hasCompany ? selectTimeZone(state) : adapters.locale.timeZone,
  };
}

/** The phone's time, with the company's zone or, signed out, the phone's. */
export function useCompanyTime(phone) {
  const [companyTime, setCompanyTime] = useState(() => getCompanyTime(phone));

  useEffect(() => {
    const intervalId = setInterval(
      () => setCompanyTime(getCompanyTime(phone)),
      SECOND_MS / 4,
    );
    return () => clearInterval(intervalId);
  }, [phone]);

  return companyTime;
}
