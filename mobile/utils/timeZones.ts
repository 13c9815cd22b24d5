// Hermes cannot list time zones, and `Intl` knows none of their cities.
import { rawTimeZones } from '@vvo/tzdb';
import { mentions } from './listingFilters';

export interface ZoneChoice {
  id: string;
  /** "Central Time" */
  name: string;
  cities: string;
}

const USUAL = ['America/New_York', 'America/Chicago', 'America/Denver', 'America/Phoenix', 'America/Los_Angeles'];

const ZONES = rawTimeZones.map((zone) => ({
  id: zone.name,
  name: zone.alternativeName,
  cities: zone.mainCities.slice(0, 3).join(', '),
  words: [zone.alternativeName, zone.countryName, zone.abbreviation, ...zone.mainCities, ...zone.group].map(plain),
}));

/** The zones that a search names, those of the mainland United States first. An empty search gives only those. */
export function findZones(search: string): ZoneChoice[] {
  const usual = USUAL.flatMap((id) => ZONES.filter((zone) => zone.id === id));
  if (search.trim() === '') return usual;
  return [...new Set([...usual, ...ZONES])].filter((zone) => mentions(zone.words, plain(search)));
}

export function zoneNamed(id: string): ZoneChoice | undefined {
  return ZONES.find((zone) => zone.id === id);
}

/** "America/Sao_Paulo" and "São Paulo" both hold "Sao Paulo". */
function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[/_]/g, ' ');
}
