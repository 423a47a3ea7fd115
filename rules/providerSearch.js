export const SEARCH_RADII_KM = [1, 5, 10, 25];
export const DEFAULT_RADIUS_KM = 10;

/** The radius to suggest when a search finds nothing; null past the widest. */
export const nextRadiusKm = (radiusKm) => SEARCH_RADII_KM.find((wider) => wider > radiusKm) ?? null;
