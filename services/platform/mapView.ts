import type { ReactElement } from 'react';
import type { LngLat, MapCamera } from '@/shared/utils/mercator';

export const MAX_MAP_ZOOM = 17;

export interface MapMarker {
  id: string;
  lngLat: LngLat;
  accessibilityLabel: string;
  /** Centred vertically on `lngLat`, which is `anchorX` points from its left edge. */
  content: ReactElement;
  anchorX: number;
  onPress(): void;
}

/** A map that fills its parent, and that the user pans and zooms. */
export interface MapViewProps {
  /** The map starts here, and moves here whenever it is given a new object. */
  targetCamera: MapCamera;
  markers: MapMarker[];
  /** Called when the map comes to rest. */
  onCameraChange(camera: MapCamera): void;
}
