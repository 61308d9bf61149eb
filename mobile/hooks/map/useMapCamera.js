import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { boxInView, isSameCamera } from '../../components/map/camera';
import { selectSavedReply, selectView, viewSettled } from '../../redux/slices/nearby.slice';

const TURKEY = { lat: 39.2, lon: 35.2, zoom: 5 };
// One flick can come to rest several times.
const SETTLE_MS = 200;

/** Joins the map's canvas to the store's settled view. Spread `canvasProps` on the canvas. */
export function useMapCamera(frame) {
  const store = useStore();
  const canvas = useRef(null);
  const settleTimer = useRef(null);
  const isUsersChoice = useRef(false);
  const latestFrame = useRef(frame);
  const [initialCamera] = useState(() => {
    const state = store.getState();
    return (selectView(state) ?? selectSavedReply(state)?.view)?.camera ?? TURKEY;
  });

  const controls = useMemo(() => {
    const current = () => selectView(store.getState())?.camera;
    const settle = (camera) =>
      store.dispatch(viewSettled({ camera, box: boxInView(camera, latestFrame.current) }));
    const place = (camera, options) => {
      clearTimeout(settleTimer.current);
      canvas.current.moveTo(camera, options);
      // The request need not wait for the animation.
      settle(camera);
    };
    return {
      initialCamera,
      current,
      settle,
      /** Whether the user has put the map where it is. If so, nothing else may move it. */
      isUsersChoice: () => isUsersChoice.current,
      /** Shows a camera without asking for its offers yet. */
      preview: (camera) => canvas.current.moveTo(camera, { animated: false }),
      follow(camera, options) {
        isUsersChoice.current = false;
        place(camera, options);
      },
      goTo(camera) {
        isUsersChoice.current = true;
        place(camera);
      },
      canvasProps: {
        ref: canvas,
        initialCamera,
        onGesture() {
          isUsersChoice.current = true;
          clearTimeout(settleTimer.current);
        },
        onSettle(camera) {
          clearTimeout(settleTimer.current);
          const hasMoved = current() ? !isSameCamera(camera, current()) : isUsersChoice.current;
          if (hasMoved) settleTimer.current = setTimeout(() => settle(camera), SETTLE_MS);
        },
      },
    };
  }, [store, initialCamera]);

  useEffect(() => {
    latestFrame.current = frame;
    if (controls.current()) controls.settle(controls.current());
    return () => clearTimeout(settleTimer.current);
  }, [controls, frame]);

  return controls;
}
