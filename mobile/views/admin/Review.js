import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '../../components/admin/ApplicationCard';
import { EmptyState } from '../../components/EmptyState';
import { OfflineTag } from '../../components/OfflineTag';
import { CardList } from '../../components/owner/CardList';
import { isAdmin, withAccount } from '../../components/owner/withAccount';
import { Screen } from '../../components/Screen';
import { useRefreshing } from '../../hooks/useRefreshing';
import { usePendingApplicationsQuery } from '../../redux/api/applications';

function Queue({ navigation }) {
  const { t } = useTranslation();
  const query = usePendingApplicationsQuery(undefined, useRefreshing());
  return (
    <Screen scrolls={false} title={t('review.title')} action={<OfflineTag />}>
      <CardList
        query={query}
        empty={<EmptyState icon="check-all" message={t('review.none')} detail={t('review.noneDetail')} />}
        renderItem={({ item }) => (
          <ApplicationCard
            application={item}
            onOpen={() => navigation.navigate('ReviewApplication', { id: item.id })}
          />
        )}
      />
    </Screen>
  );
}

export const Review = withAccount(Queue, { titleKey: 'review.title', isAllowed: isAdmin });
