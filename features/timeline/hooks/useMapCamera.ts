import { dequal } from 'dequal';
import { useState } from 'react';
import { MAX_MAP_ZOOM } from '@/services/platform/mapView';
import type { LngLat, MapCamera } from '@/shared/utils/mercator';
import { fitCamera, type MapSize } from '../utils/fitCamera';

/** Far enough out that a single pin has coasts or borders around it. */
const MAX_OVERVIEW_ZOOM = 4;

interface MapCameraControls {
  /** Where the map was last told to go. */
  targetCamera: MapCamera;
  /** Where the map is, after any panning and zooming. */
  camera: MapCamera;
  setCamera(camera: MapCamera): void;
  moveCamera(camera: MapCamera): void;
  zoomBy(zoomChange: number): void;
  fitPositions(): void;
}

/** Starts on all of `positions`, and returns to them whenever they or `size` change. */
export function useMapCamera(positions: LngLat[], size: MapSize): MapCameraControls {
  const overviewCamera = fitCamera(positions, size, MAX_OVERVIEW_ZOOM);
  const [appliedOverview, setAppliedOverview] = useState(overviewCamera);
  const [targetCamera, setTargetCamera] = useState(overviewCamera);
  const [camera, setCamera] = useState(overviewCamera);

  function moveCamera(newCamera: MapCamera): void {
    // The copy makes the map move even when it was sent to the same camera before.
    setTargetCamera({ ...newCamera });
    setCamera(newCamera);
  }

  if (!dequal(overviewCamera, appliedOverview)) {
    setAppliedOverview(overviewCamera);
    moveCamera(overviewCamera);
  }

  return {
    targetCamera,
    camera,
    setCamera,
    moveCamera,
    zoomBy: (zoomChange) =>
      moveCamera({
        ...camera,
        zoom: Math.min(Math.max(camera.zoom + zoomChange, 0), MAX_MAP_ZOOM),
      }),
    fitPositions: () => moveCamera(overviewCamera),
  };
}
