import Supercluster from 'supercluster';
import type {Coordinates} from './geo';
import type {Region} from './mapRegion';

const TILE_SIZE_PT = 256;
const CLUSTER_RADIUS_PT = 48;
const MAX_ZOOM = 22;

export interface MapSpot extends Coordinates {
  id: string;
  name: string;
  sessionCount: number;
}

/** One pin: a single spot, or several that would overlap. */
export interface SpotCluster extends Coordinates {
  id: string;
  spots: MapSpot[];
  sessionCount: number;
}

export type SpotIndex = Supercluster<MapSpot>;

export function createSpotIndex(spots: readonly MapSpot[]): SpotIndex {
  return new Supercluster<MapSpot>({
    extent: TILE_SIZE_PT,
    radius: CLUSTER_RADIUS_PT,
    maxZoom: MAX_ZOOM,
  }).load(
    spots.map(spot => ({
      type: 'Feature',
      properties: spot,
      geometry: {type: 'Point', coordinates: [spot.lon, spot.lat]},
    })),
  );
}

/** Returns the pins in and around `region`, for a map that is `widthPt` wide. */
export function listClusters(
  index: SpotIndex,
  {lat, lon, latDelta, lonDelta}: Region,
  widthPt: number,
): SpotCluster[] {
  const zoom = Math.log2((360 / lonDelta) * (widthPt / TILE_SIZE_PT));
  // The margin of a whole span has pins ready before a drag reveals them.
  const marginDeg = Math.max(latDelta, lonDelta) * 1.5;
  return index
    .getClusters(
      [lon - marginDeg, lat - marginDeg, lon + marginDeg, lat + marginDeg],
      Math.min(Math.round(zoom), MAX_ZOOM),
    )
    .map(({properties, geometry}) => {
      const spots =
        'cluster_id' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties)
          : [properties];
      return {
        id: `${spots[0].id}+${spots.length}`,
        lon: geometry.coordinates[0],
        lat: geometry.coordinates[1],
        spots,
        sessionCount: spots.reduce((sum, spot) => sum + spot.sessionCount, 0),
      };
    });
}
