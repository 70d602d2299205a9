import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, Card, SectionHeader} from '../../components';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {ROUTES} from '../../constants/routes';
import {PreviewCard} from './PreviewCard';
import {RANKING_ROWS} from './rankingRows';

export function RankingSection({name, query, linkParams}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const RankingRow = RANKING_ROWS[name];
  const ranking = query.data;

  return (
    <>
      <SectionHeader title={t(`${name}.title`)} />
      {!ranking && <QueryFallback query={query} rowCount={5} />}
      {ranking?.totalCount === 0 && (
        <Card>
          <AppText color="textSecondary">{t(`${name}.empty`)}</AppText>
        </Card>
      )}
      {ranking?.totalCount > 0 && (
        <PreviewCard
          {...ranking}
          renderRow={item => <RankingRow key={item.rank} {...item} />}
          onSeeAll={() =>
            navigation.navigate(ROUTES.ranking, {...linkParams, name})
          }
        />
      )}
    </>
  );
}
