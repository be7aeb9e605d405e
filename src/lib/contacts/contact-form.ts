import { z } from 'zod';

import {
  allowBlank,
  createRequiredTextSchema,
  optionalEmailSchema,
  optionalTextSchema,
} from '@/lib/forms/field-schemas';
import { t } from '@/lib/i18n';
import { type Contact, contactSchema } from '@/types/contact';

export const contactFormSchema = z
  .object({
    kind: contactSchema.shape.kind,
    name: createRequiredTextSchema(t('fields.nameError')),
    role: optionalTextSchema,
    organization: optionalTextSchema,
    phone: allowBlank(z.string().regex(/\p{Nd}/u, t('contacts.form.phoneError'))),
    email: optionalEmailSchema,
    notes: optionalTextSchema,
    photoUris: z.array(z.string()),
    position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  })
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));

export type ContactFormValues = z.input<typeof contactFormSchema>;

export function toContactFormValues(
  contact: Partial<Contact> & Pick<Contact, 'kind'>
): ContactFormValues {
  const {
    kind,
    name = '',
    role = '',
    organization = '',
    phone = '',
    email = '',
    notes = '',
    photoUris = [],
    lat,
    lng,
  } = contact;
  const position = lat !== undefined && lng !== undefined ? { lat, lng } : null;
  return { kind, name, role, organization, phone, email, notes, photoUris, position };
}
