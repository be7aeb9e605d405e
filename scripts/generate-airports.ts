/** Writes the airport table from airport-data-js by Aashish Vivekanand (CC BY 4.0). */
import { writeFileSync } from 'node:fs';

import { findAirports } from 'airport-data-js';
import { z } from 'zod';

import { findSupportedTimeZone } from '@/lib/time/time-zones';

const OUTPUT_PATH = 'src/lib/travel/airports.json';

/** Airports whose zone in the source has a different UTC offset than the zone at their location. */
const CORRECTED_CODES_BY_TIME_ZONE = {
  'America/Blanc-Sablon': ['YNA', 'ZFB'],
  'America/Chihuahua': ['CUU'],
  'America/Los_Angeles': ['PSC'],
  'America/Punta_Arenas': ['BBA', 'PNT', 'PUQ'],
  'America/Santarem': ['STM', 'TMT'],
  'America/St_Johns': ['YBI'],
  'America/Winnipeg': ['ZRJ'],
  'Asia/Barnaul': ['BAX'],
  'Asia/Hovd': ['HVD', 'ULG', 'ULO'],
  'Asia/Jakarta': ['MLG'],
  'Asia/Makassar': ['MXB', 'TJG'],
  'Asia/Pontianak': ['NPO', 'PSU', 'SQG', 'TBM'],
  'Asia/Sakhalin': ['DEE', 'EKS', 'NGK'],
  'Asia/Tomsk': ['TOF'],
  'Asia/Yakutsk': ['SUK', 'ULK'],
  'Asia/Yekaterinburg': ['OVS'],
  'Australia/Hobart': ['BWT'],
  'Pacific/Bougainville': ['GEI', 'KIE'],
  'Pacific/Galapagos': ['IBB'],
  'Pacific/Tahiti': ['NIU', 'RMT'],
};

const coordinateSchema = z.coerce.number().transform((degrees) => Number(degrees.toFixed(3)));

const airportSchema = z.object({
  iata: z.string(),
  airport: z.string().trim(),
  // The source spells one zone "Asia/ Bangkok".
  time: z
    .string()
    .transform((timeZone) => timeZone.replaceAll(' ', ''))
    .refine(
      (timeZone) => findSupportedTimeZone(timeZone) !== undefined,
      'time is not an IANA zone'
    ),
  latitude: coordinateSchema,
  longitude: coordinateSchema,
});

function formatEntry(record: unknown): string {
  const { iata, airport, time, latitude, longitude } = airportSchema.parse(record);
  const [timeZone = time] =
    Object.entries(CORRECTED_CODES_BY_TIME_ZONE).find(([, codes]) => codes.includes(iata)) ?? [];
  return `"${iata}":${JSON.stringify([airport, timeZone, latitude, longitude].join('|'))}`;
}

async function generateAirports(): Promise<void> {
  const records = (await findAirports({})).filter(
    ({ iata, scheduled_service }) => /^[A-Z]{3}$/.test(iata) && String(scheduled_service) === 'TRUE'
  );
  const entries = [...new Map(records.map((record) => [record.iata, record])).values()]
    .map(formatEntry)
    .sort();
  writeFileSync(OUTPUT_PATH, `{\n${entries.join(',\n')}\n}\n`);
  console.log(`Wrote ${entries.length} airports to ${OUTPUT_PATH}`);
}

void generateAirports();
