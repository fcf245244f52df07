import Supercluster from 'supercluster';

const TILE_SIZE = 256;
const CLUSTER_OPTIONS = { extent: TILE_SIZE, radius: 44, maxZoom: 22 };

const toFeature = (item) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
  properties: { item },
});

/**
 * Groups the `items` whose pins would overlap on a map of `mapWidth` points that shows `region`.
 * Returns `{ lat, lng, items }` for each group in or just outside the region.
 */
export function clusterItems(items, { lat, lng, latDelta, lngDelta }, mapWidth) {
  const index = new Supercluster(CLUSTER_OPTIONS).load(items.map(toFeature));
  const zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lngDelta)));
  const margin = 1.5 * Math.max(latDelta, lngDelta);

  return index
    .getClusters([lng - margin, lat - margin, lng + margin, lat + margin], zoom)
    .map((feature) => {
      const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
      return {
        lat: feature.geometry.coordinates[1],
        lng: feature.geometry.coordinates[0],
        items: leaves.map(({ properties }) => properties.item),
      };
    });
}
