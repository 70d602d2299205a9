import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ChipsField, FormScreen, Notice} from '../../components';
import {
  EXPORT_MEDIA_TYPES,
  getPresetRanges,
  hasDateRange,
} from '../../domain/exports';
import {isDate} from '../../domain/time';
import {exportSchema} from '../../domain/validation/export';
import {useToday} from '../../hooks/useToday';
import {shareExport} from '../../store/commands/spreadsheets';
import {selectPendingCount} from '../../store/selectors/queue';
import {selectIsOffline} from '../../store/selectors/syncStatus';
import {DatasetField} from './DatasetField';
import {RangeFields} from './RangeFields';

// The form stays open, because users export several datasets of one range.
const skipNavigation = () => {};

function SyncNotice() {
  const {t} = useTranslation('exports');
  const isOffline = useSelector(selectIsOffline);
  const pendingCount = useSelector(selectPendingCount);
  if (isOffline) {
    return (
      <Notice tone="warning" icon="cloud-off-outline" message={t('offline')} />
    );
  }
  return (
    pendingCount > 0 && (
      <Notice
        tone="warning"
        icon="cloud-upload-outline"
        message={t('pending', {count: pendingCount})}
      />
    )
  );
}

/** Takes the optional route params `from` and `to`. */
export function ExportScreen({route}) {
  const {t, i18n} = useTranslation('exports');
  const dispatch = useDispatch();
  const today = useToday();
  const {from, to} = route.params ?? {};
  const range = [from, to].every(isDate)
    ? {from, to}
    : getPresetRanges(today).thisMonth;

  const shareFile = values =>
    dispatch(
      shareExport({
        ...values,
        language: i18n.language,
        baseName: t(`datasets.${values.dataset}.fileName`),
      }),
    );

  return (
    <FormScreen
      title={t('title')}
      initialValues={{dataset: 'attendance', format: 'xlsx', ...range}}
      validationSchema={exportSchema}
      onSubmit={shareFile}
      onSuccess={skipNavigation}
      submitLabel={t('submit')}
      confirmsDiscard={false}>
      {({values}) => (
        <>
          <SyncNotice />
          <DatasetField />
          {hasDateRange(values.dataset) && <RangeFields />}
          <ChipsField
            name="format"
            label={t('format')}
            options={Object.keys(EXPORT_MEDIA_TYPES).map(value => ({
              value,
              label: t(`formats.${value}`),
            }))}
          />
        </>
      )}
    </FormScreen>
  );
}
