import { z } from 'zod';

/** The value of an address field. Coordinates are present only for a search result. */
export const addressSchema = z.object({
  address: z.string().trim(),
  lat: z.number().optional(),
  lng: z.number().optional(),
});

export type Address = z.infer<typeof addressSchema>;

export function toAddress(address = '', lat?: number, lng?: number): Address {
  return { address, lat, lng };
}
