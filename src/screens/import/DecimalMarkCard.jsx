import {useTranslation} from 'react-i18next';
import {AppText, Column, Icon, ListCard, ListRow} from '../../components';

const DECIMAL_MARKS = ['point', 'comma'];

/** Asks how the file writes decimals, when its numbers leave that open. */
export function DecimalMarkCard({flow}) {
  const {t} = useTranslation('imports');
  const selectedMark = flow.request.decimalMark;
  const error = flow.report.errors.find(({code}) => code === 'ambiguousNumber');
  if (!error && !selectedMark) {
    return null;
  }

  return (
    <ListCard>
      <Column gap="xs">
        <AppText role="heading" variant="section">
          {t('decimalMark.title')}
        </AppText>
        {error && (
          <AppText color="textSecondary">
            {t('decimalMark.message', {value: error.value})}
          </AppText>
        )}
      </Column>
      {DECIMAL_MARKS.map(decimalMark => (
        <ListRow
          key={decimalMark}
          role="radio"
          aria-checked={decimalMark === selectedMark}
          leading={
            <Icon
              name={
                decimalMark === selectedMark
                  ? 'radiobox-marked'
                  : 'radiobox-blank'
              }
              color="link"
            />
          }
          title={t(`decimalMark.${decimalMark}`)}
          subtitle={t(`decimalMark.${decimalMark}Example`)}
          onPress={() => flow.loadPreview({decimalMark})}
        />
      ))}
    </ListCard>
  );
}
