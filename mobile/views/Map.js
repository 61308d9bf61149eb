import { useState } from 'react';
import { DealsMap } from '../components/map/DealsMap';
import { MapControls } from '../components/map/MapControls';
import { MapLayout } from '../components/map/MapLayout';
import { useFirstView } from '../hooks/map/useFirstView';
import { useMapCamera } from '../hooks/map/useMapCamera';
import { useMapFrame } from '../hooks/map/useMapFrame';
import { useMapMoves } from '../hooks/map/useMapMoves';
import { useNearestInSight } from '../hooks/map/useNearestInSight';
import { usePinChoice } from '../hooks/map/usePinChoice';
import { useScene } from '../hooks/map/useScene';
import { useSearch } from '../hooks/map/useSearch';

export function MapScreen() {
  const frame = useMapFrame();
  const camera = useMapCamera(frame);
  const moves = useMapMoves(camera, frame);
  const scene = useScene();
  const { chosenPin, choosePin, dropPin } = usePinChoice({ scene, camera, frame });
  const search = useSearch((place) => {
    dropPin();
    moves.toPlace(place);
  });
  const [isListRaised, setIsListRaised] = useState(false);
  useFirstView(camera, frame, { isListRaised });
  useNearestInSight(camera, frame, scene);

  return (
    <MapLayout
      frame={frame}
      scene={scene}
      moves={moves}
      isSearching={search.isOpen}
      chosenPin={chosenPin}
      onDropPin={dropPin}
      onListRaised={setIsListRaised}
      controls={<MapControls scene={scene} search={search} />}
      renderMap={(floor) => (
        <DealsMap
          frame={frame}
          floor={floor}
          canvasProps={camera.canvasProps}
          pins={scene.pins}
          chosenPin={chosenPin}
          onPinPress={choosePin}
          onPress={dropPin}
          onLocate={moves.toUser}
        />
      )}
    />
  );
}
