import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsRecordPending} from '../../../hooks/useIsRecordPending';
import {TimelineRow} from './TimelineRow';

/** A row whose type is also its record's entity, with a button to the detail screen. */
export function RecordRow({routeName, routeParams, ...rowProps}) {
  const {type, record} = rowProps.row;
  const {t} = useTranslation('timeline');
  const navigation = useNavigation();
  const isPending = useIsRecordPending(type, record.id);
  return (
    <TimelineRow
      {...rowProps}
      isPending={isPending}
      action={{
        label: t(`rows.${type}.open`),
        onPress: () => navigation.navigate(routeName, routeParams),
      }}
    />
  );
}
