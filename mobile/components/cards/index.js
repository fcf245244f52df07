export { default as KindBadge } from './KindBadge';
export { default as ListingRow } from './ListingRow';
export { default as ListingTile } from './ListingTile';
export { default as RowCard } from './RowCard';
export { default as SkeletonTiles } from './SkeletonTiles';
export { default as TileCard } from './TileCard';
