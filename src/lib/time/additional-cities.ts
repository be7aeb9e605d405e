/** Search terms for convention cities that the zone table, with four cities per zone, omits. */
export const ADDITIONAL_CITIES: Readonly<Record<string, string>> = {
  'America/Los_Angeles':
    'Anaheim, Las Vegas, Long Beach, Oakland, Pasadena, Portland, Reno, Sacramento, Seattle, Spokane, Tacoma',
  'America/Denver': 'Albuquerque, Salt Lake City',
  'America/Chicago':
    'Austin, Des Moines, Fort Worth, Kansas City, Madison, Memphis, Milwaukee, Minneapolis, Nashville, New Orleans, Oklahoma City, Omaha, Rosemont, St. Louis',
  'America/New_York':
    'Atlanta, Baltimore, Boston, Charlotte, Cincinnati, Cleveland, Columbus, Hartford, Miami, Orlando, Philadelphia, Pittsburgh, Providence, Raleigh, Richmond, Tampa, Washington DC',
  'America/Toronto': 'Hamilton, Niagara Falls, Quebec City',
  'Europe/London': 'Bristol, Cardiff, Edinburgh, Harrogate, Leeds, Liverpool, Manchester',
  'Europe/Berlin': 'Cologne, Dortmund, Düsseldorf, Essen, Frankfurt, Leipzig, Mannheim, Stuttgart',
  'Europe/Paris': 'Angoulême, Annecy, Bordeaux, Cannes, Lille',
  'Europe/Rome': 'Bologna, Florence, Lucca',
  'Asia/Tokyo': 'Chiba, Fukuoka, Kyoto, Sapporo',
};
