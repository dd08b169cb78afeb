const EARTH_RADIUS_KM = 6371.0088;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The haversine formula. Each point has `latitude` and `longitude` in degrees. */
export function calculateGreatCircleKm(fromPoint, toPoint) {
  const fromLatitude = convertToRadians(fromPoint.latitude);
  const toLatitude = convertToRadians(toPoint.latitude);
  const longitudeDifference = convertToRadians(toPoint.longitude - fromPoint.longitude);
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDifference / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}
