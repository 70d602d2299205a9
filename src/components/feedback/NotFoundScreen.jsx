import {useTranslation} from 'react-i18next';
import {Screen} from '../layout/Screen';
import {NoResultsState} from './emptyStatePresets';

/** The whole screen when its record is missing or not visible to the user. */
export function NotFoundScreen({title}) {
  const {t} = useTranslation();
  return (
    <Screen title={title} layout="fill">
      <NoResultsState
        title={t('states.notFound.title')}
        message={t('states.notFound.message')}
      />
    </Screen>
  );
}
