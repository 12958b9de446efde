const PERSONAL_VALUE_PATTERNS = [
  /[^\s<>"']{1,64}@[^\s<>"']+\.[a-z]{2,}/gi, // e-mail address
  /Bearer\s+\S+/gi,
  /\+?\d(?:[ .-]?\d){5,}/g, // phone number or one-time code
];

/** Removes e-mail addresses, tokens, phone numbers and codes from text bound for a log or a crash report. */
export function redactText(text: string): string {
  return PERSONAL_VALUE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[redacted]'), text);
}
