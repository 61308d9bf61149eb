import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ageText } from '../../config/format';
import { selectNow } from '../../redux/slices/clock.slice';
import { Icon } from '../Icon';
import { Card } from '../owner/Card';
import { Text } from '../Text';
import { themedStyles } from '../themes/theme';
import { Touchable } from '../Touchable';
import { Decision } from './Decision';

/** One application in the reviewer's queue. `onOpen` leads to all that was sent. */
export function ApplicationCard({ application, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cafeDraft, createdAt, taxNumber, taxNumberInUse } = application;
  const age = useSelector((state) => ageText(createdAt, selectNow(state)));
  return (
    <Card role="group" aria-label={cafeDraft.name}>
      <Touchable onPress={onOpen} style={styles.link}>
        <View style={styles.words}>
          <Text weight="bold">{cafeDraft.name}</Text>
          <Text variant="small">{cafeDraft.address}</Text>
          <Text variant="small" color="muted">{`${t('application.taxNumber')} ${taxNumber} · ${age}`}</Text>
          {taxNumberInUse && (
            <Text variant="small" weight="medium" color="danger">
              {t('review.taxNumberInUse')}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Touchable>
      <Decision application={application} />
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
}));
