import {useTranslation} from 'react-i18next';
import {Column} from '../layout/Column';

/** A column of skeletons, which a screen reader announces once as loading. */
export function SkeletonGroup({children}) {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {children}
    </Column>
  );
}
