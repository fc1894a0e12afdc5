import type { Frame, Size } from '@dayleaf/core/board';
import { useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '../canvasTypes';
import { getMountedRegion } from '../utils/viewport';
import { useStableCallback } from './useStableCallback';

const TRANSITION = { duration: 240 };
const ZOOMED_OUT_SCALE = 0.7;

export type SharedViewport = Record<keyof Viewport, SharedValue<number>>;

interface MountedArea {
  region: Frame;
  isZoomedOut: boolean;
}

export interface ViewportControl {
  sharedViewport: SharedViewport;
  mountedArea: MountedArea;
  getViewport(): Viewport;
  animateViewport(target: Viewport): void;
  /** Tells the board where a gesture has left the viewport. */
  reportViewport(): void;
}

export function readViewport({ x, y, scale }: SharedViewport): Viewport {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

function getMountedArea(viewport: Viewport, viewSize: Size): MountedArea {
  'worklet';
  return {
    region: getMountedRegion(viewport, viewSize),
    isZoomedOut: viewport.scale < ZOOMED_OUT_SCALE,
  };
}

/** The viewport lives on the UI thread. React hears of it only when `mountedArea` changes. */
export function useViewport(
  getInitialViewport: () => Viewport,
  viewSize: Size,
  onViewportChange: ((viewport: Viewport) => void) | undefined,
): ViewportControl {
  const [initialViewport] = useState(getInitialViewport);
  const x = useSharedValue(initialViewport.x);
  const y = useSharedValue(initialViewport.y);
  const scale = useSharedValue(initialViewport.scale);
  const sharedViewport = { x, y, scale };
  const [mountedArea, setMountedArea] = useState(() => getMountedArea(initialViewport, viewSize));
  const reportViewport = useStableCallback(() => onViewportChange?.(readViewport(sharedViewport)));

  useAnimatedReaction(
    () => getMountedArea(readViewport(sharedViewport), viewSize),
    (area, previousArea) => {
      if (JSON.stringify(area) !== JSON.stringify(previousArea)) scheduleOnRN(setMountedArea, area);
    },
  );

  function animateViewport(target: Viewport): void {
    x.set(withTiming(target.x, TRANSITION));
    y.set(withTiming(target.y, TRANSITION));
    scale.set(withTiming(target.scale, TRANSITION));
    onViewportChange?.(target);
  }

  return {
    sharedViewport,
    mountedArea,
    getViewport: () => readViewport(sharedViewport),
    animateViewport,
    reportViewport,
  };
}
