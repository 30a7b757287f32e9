import type { ComponentType } from 'react';

import type { Coordinates } from '@/domain/places';

export interface PinMapProps {
  /** Null until the user has chosen a position. */
  pin: Coordinates | null;
  onPinChange: (pin: Coordinates) => void;
}

/** A map that loads its tiles from the network and fills its parent. */
export type TileMap = ComponentType<PinMapProps>;
