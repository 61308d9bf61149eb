import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFilters } from '../../../redux/slices/nearby.slice';
import { Badge } from '../../Badge';
import { RoundButton } from '../../RoundButton';
import { themedStyles } from '../../themes/theme';
import { FilterDialog } from './FilterDialog';
import { filterLabels } from './filterLabels';

export function FilterButton({ scene }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const count = filterLabels(useSelector(selectFilters)).length;
  return (
    <>
      <RoundButton
        icon="tune-variant"
        label={count > 0 ? t('filters.titleWithCount', { count }) : t('filters.title')}
        color={count > 0 ? 'onPrimary' : 'text'}
        onPress={() => setIsOpen(true)}
        style={count > 0 && styles.active}
      >
        {count > 0 && <Badge count={count} style={styles.badge} />}
      </RoundButton>
      {isOpen && <FilterDialog scene={scene} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  active: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -space.xs, right: -space.xs },
}));
