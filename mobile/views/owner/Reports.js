import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { OfflineTag } from '../../components/OfflineTag';
import { CardList } from '../../components/owner/CardList';
import { DaysDialog } from '../../components/owner/DaysDialog';
import { ReportCard } from '../../components/owner/ReportCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRefreshing } from '../../hooks/useRefreshing';
import { useReportsQuery } from '../../redux/api/panel';

export function Reports() {
  const { t } = useTranslation();
  // Asked for only while the tab shows: a busy till would otherwise rebuild it after every redeem.
  const query = useReportsQuery(undefined, { ...useRefreshing(), skip: !useIsFocused() });
  const [opened, setOpened] = useState(null);
  return (
    <Screen isTab hasBack scrolls={false} title={t('reports.title')} action={<OfflineTag />}>
      <CardList
        query={query}
        header={
          <Text variant="small" color="muted">
            {t('reports.intro')}
          </Text>
        }
        empty={
          <EmptyState icon="chart-box-outline" message={t('reports.none')} detail={t('reports.noneDetail')} />
        }
        keyExtractor={(report) => report.offerId}
        renderItem={({ item }) => <ReportCard report={item} onShowDays={setOpened} />}
      />
      {opened && <DaysDialog report={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
