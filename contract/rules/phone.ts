import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns the E.164 form of a mobile number, or null. A number without a country code is Vietnamese. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.trim(), { defaultCountry: 'VN', extract: false });
  return phone?.isValid() ? phone.number : null;
}

export function getPhoneCountry(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}
