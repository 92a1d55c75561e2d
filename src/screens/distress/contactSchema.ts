import { z } from 'zod';

import { zEmergencyContactInput } from '../../api/generated/schemas/zod.gen';
import { phoneSchema } from '../../components/form/validation';
import { i18n } from '../../i18n';

const { name, email } = zEmergencyContactInput.shape;

/** `otherPhones` are the E.164 numbers of the rider's other contacts. */
export function createContactSchema(otherPhones: string[]) {
  return z.object({
    name,
    phone: phoneSchema.refine((phone) => !otherPhones.includes(phone), {
      error: () => i18n.t('distress.form.duplicatePhone'),
    }),
    email: z
      .string()
      // Contacts apps paste addresses with invisible bidi marks.
      .transform((text) => text.replace(/\p{Cf}/gu, '').toLowerCase() || null)
      .pipe(z.email().pipe(email.unwrap().unwrap()).nullable()),
  });
}
