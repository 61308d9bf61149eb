import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../rules/search.js';
import { errorText } from '../../config/errorText';
import { useDebounced } from '../../hooks/useDebounced';
import { useGeocodeQuery } from '../../redux/api/places';
import { Field } from '../Field';
import { IconRow } from '../IconRow';

const SHOWN_PLACES = 5;

/** Finds a street as it is typed. `onChoose` gets { label, lat, lon }. */
export function StreetSearch({ near, onChoose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const isSearching = Boolean(q && text);
  const { data, error } = useGeocodeQuery({ q, near }, { skip: !isSearching });
  const places = (isSearching && data?.places) || [];
  const foundNothing = isSearching && data?.places.length === 0;

  const choose = (place) => {
    setText('');
    onChoose(place);
  };
  return (
    <View>
      <Field
        label={t('application.search')}
        placeholder={t('form.example', { text: 'Moda Caddesi' })}
        inputMode="search"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
        hint={foundNothing && t('application.nothingFound')}
        error={error && errorText(error)}
      />
      {places.slice(0, SHOWN_PLACES).map((place) => (
        <IconRow
          key={`${place.label} ${place.lat}`}
          icon="map-marker-outline"
          label={place.label}
          onPress={() => choose(place)}
        />
      ))}
    </View>
  );
}
