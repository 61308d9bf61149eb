import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { IconRow } from '../../components/IconRow';
import { OfflineTag } from '../../components/OfflineTag';
import { isAdmin, withAccount } from '../../components/owner/withAccount';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ageText } from '../../config/format';
import { useRefreshing } from '../../hooks/useRefreshing';
import { usePendingApplicationsQuery } from '../../redux/api/applications';
import { selectNow } from '../../redux/slices/clock.slice';

function ApplicationRow({ application: { cafeDraft, createdAt, taxNumberInUse }, onPress }) {
  const { t } = useTranslation();
  const age = useSelector((state) => ageText(createdAt, selectNow(state)));
  return (
    <IconRow
      icon="storefront-outline"
      label={cafeDraft.name}
      detail={`${cafeDraft.address} · ${age}`}
      onPress={onPress}
    >
      {taxNumberInUse && (
        <Text variant="small" weight="medium" color="danger">
          {t('review.taxNumberInUse')}
        </Text>
      )}
    </IconRow>
  );
}

function Queue({ navigation }) {
  const { t } = useTranslation();
  const { data: applications, error, refetch } = usePendingApplicationsQuery(undefined, useRefreshing());
  if (!applications) return <PendingScreen title={t('review.title')} error={error} onRetry={refetch} />;
  return (
    <Screen title={t('review.title')} action={<OfflineTag />}>
      {applications.length === 0 && (
        <EmptyState icon="check-all" message={t('review.none')} detail={t('review.noneDetail')} />
      )}
      <View>
        {applications.map((application) => (
          <ApplicationRow
            key={application.id}
            application={application}
            onPress={() => navigation.navigate('ReviewApplication', { id: application.id })}
          />
        ))}
      </View>
    </Screen>
  );
}

export const Review = withAccount(Queue, { titleKey: 'review.title', isAllowed: isAdmin });
