import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { PAYMENT_OPTIONS } from '../../../../rules/cafes.js';
import { selectOriginKind } from '../../../redux/slices/location.slice';
import { filtersChanged, hasAnyFilter, NO_FILTERS, selectFilters } from '../../../redux/slices/nearby.slice';
import { Button } from '../../Button';
import { Choice } from '../../Choice';
import { Dialog } from '../../modals/Dialog';
import { Text } from '../../Text';
import { Wrap } from '../../Wrap';
import { countText } from '../countText';

const WALK_LIMITS = [5, 10, 15, 30];

/** `options` are [value, label] pairs. A tap applies one at once, and a second tap takes it off. */
function FilterGroup({ title, name, options }) {
  const dispatch = useDispatch();
  const chosen = useSelector(selectFilters)[name];
  return (
    <>
      <Text variant="small" weight="medium" color="muted">
        {title}
      </Text>
      <Wrap role="group" aria-label={title}>
        {options.map(([value, label]) => (
          <Choice
            key={label}
            label={label}
            isChosen={value === chosen}
            onPress={() => dispatch(filtersChanged({ [name]: value === chosen ? NO_FILTERS[name] : value }))}
          />
        ))}
      </Wrap>
    </>
  );
}

export function FilterDialog({ scene, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const isFromCentre = useSelector(selectOriginKind) === 'centre';
  const footer = (
    <>
      <Button
        label={t('filters.show', { count: scene.total, amount: countText(scene.total, scene) })}
        onPress={onClose}
      />
      <Button
        kind="plain"
        label={t('filters.clear')}
        disabled={!hasAnyFilter(filters)}
        onPress={() => dispatch(filtersChanged(NO_FILTERS))}
      />
    </>
  );
  return (
    <Dialog title={t('filters.title')} footer={footer} onClose={onClose}>
      <FilterGroup
        title={t(isFromCentre ? 'filters.walkFromCentre' : 'filters.walk')}
        name="maxWalk"
        options={WALK_LIMITS.map((amount) => [amount, t('units.min', { amount })])}
      />
      <FilterGroup title={t('filters.hours')} name="openNow" options={[[true, t('filters.openNow')]]} />
      <Text variant="caption" color="muted">
        {t('filters.unknownHours')}
      </Text>
      <FilterGroup
        title={t('filters.payment')}
        name="payment"
        options={PAYMENT_OPTIONS.map((option) => [option, t(`payments.${option}`)])}
      />
    </Dialog>
  );
}
