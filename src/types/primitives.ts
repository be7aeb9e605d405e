import { z } from 'zod';

/** Ids name directories, so the character set excludes path separators and dots. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

/** A path relative to the event directory, such as `attachments/<id>.jpg`. */
export const attachmentPathSchema = z.string().regex(/^attachments\/[A-Za-z0-9-]+\.[a-z0-9]+$/);

/** `2027-03-14` */
export const localDateSchema = z.iso.date();

/** `2027-03-14T10:00:00-05:00`: a wall-clock time with the offset of its place. */
export const offsetDateTimeSchema = z.iso.datetime({ offset: true });

/** `2027-03-14T15:00:00.000Z`. The fixed width makes string order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const minorUnitsSchema = z.int().nonnegative();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const timeZoneSchema = z.string().min(1);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export type Coordinates = { lat: number; lng: number };
