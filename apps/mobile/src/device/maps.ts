import type { Coordinates } from '@company-manager/domain';
import type { ComponentType } from 'react';

// Keeps the zoom at street level if there is only one position.
const BOUNDS_MARGIN_DEGREES = 0.002;

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
  onPress?: () => void;
}

export interface MapViewProps {
  styleUrl: string;
  /** At least one. */
  markers: MapMarker[];
  paths: Coordinates[][];
}

export interface MapsAdapter {
  /** Fills its parent, and starts with all markers and paths in view. */
  MapView: ComponentType<MapViewProps>;
}

export function calculateBounds(positions: Coordinates[]): [west: number, south: number, east: number, north: number] {
  const latitudes = positions.map((position) => position.lat);
  const longitudes = positions.map((position) => position.lng);
  return [
    Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES,
    Math.max(-90, Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES),
    Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES,
    Math.min(90, Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES),
  ];
}
