/** Returns the key of `typesBySport` that lists the platform's workout `type`. */
export function findSport(typesBySport, type) {
  return Object.keys(typesBySport).find((sport) => typesBySport[sport].includes(type)) ?? 'other';
}
