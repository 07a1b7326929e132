import type { ComponentType } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  /** Null shows the whole country without a pin. */
  pin: Coordinates | null;
  radiusM: number;
  /** A "#RRGGBB" colour for the pin and the circle. */
  color: string;
  isDark: boolean;
  /** Called when the user drags the pin or taps the map. */
  onMovePin: (pin: Coordinates) => void;
}

/** A map that fills its parent, with a draggable pin and a circle around it. */
export type PinMap = ComponentType<PinMapProps>;
