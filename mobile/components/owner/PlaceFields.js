import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { MAX_ADDRESS_LENGTH } from '../../../rules/schemas/cafe.js';
import { placesApi } from '../../redux/api/places';
import { selectOrigin } from '../../redux/slices/location.slice';
import { FieldGroup } from '../forms/FieldGroup';
import { TextField } from '../forms/TextField';
import { useFormField } from '../forms/useCheckedForm';
import { RoundButton } from '../RoundButton';
import { themedStyles } from '../themes/theme';
import { closeUpOf, PinMap } from './PinMap';
import { StreetSearch } from './StreetSearch';

/** The first of the pin, the user and their city to be known. It does not change after that. */
function useFirstCamera(pin) {
  const origin = useSelector(selectOrigin);
  const [camera, setCamera] = useState(null);
  const { data: city } = placesApi.useCityQuery(undefined, { skip: Boolean(pin ?? origin) });
  const place = pin ?? origin ?? city;
  if (place && !camera) setCamera(closeUpOf(place));
  return camera;
}

/** The application's pin and address. A search places both; a tap on the map always places the pin. */
export function PlaceFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lat = useFormField(form, 'cafeDraft.lat');
  const lon = useFormField(form, 'cafeDraft.lon');
  const pin = lat.value == null ? null : { lat: lat.value, lon: lon.value };
  const firstCamera = useFirstCamera(pin);
  const map = useRef(null);
  const centre = useRef(null);
  const suggestedAddress = useRef('');

  const placePin = (place) => {
    lat.onChange(place.lat);
    lon.onChange(place.lon);
  };
  const chooseStreet = (place) => {
    placePin(place);
    map.current?.moveTo(closeUpOf(place));
    // An address that the user wrote is theirs to keep.
    if (!['', suggestedAddress.current].includes(form.getValues('cafeDraft.address'))) return;
    suggestedAddress.current = place.label;
    form.setValue('cafeDraft.address', place.label, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <StreetSearch near={firstCamera} onChoose={chooseStreet} />
      <FieldGroup
        label={t('application.pin')}
        hint={t('application.pinHint')}
        error={lat.isInvalid && t('application.pinMissing')}
      >
        <PinMap
          ref={map}
          pin={pin}
          initialCamera={firstCamera}
          onPress={placePin}
          onSettle={(camera) => (centre.current = camera)}
        >
          {firstCamera && (
            <RoundButton
              icon="map-marker-plus"
              label={t('application.pinMiddle')}
              onPress={() => placePin(centre.current ?? firstCamera)}
              style={styles.pinMiddle}
            />
          )}
        </PinMap>
      </FieldGroup>
      <TextField
        form={form}
        name="cafeDraft.address"
        limit={MAX_ADDRESS_LENGTH}
        label={t('application.address')}
        hint={t('application.addressHint')}
      />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  pinMiddle: { position: 'absolute', top: space.sm, right: space.sm },
}));
