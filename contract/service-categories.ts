export const SERVICE_CATEGORIES = ['acne', 'whitening', 'hair_removal', 'facial', 'body', 'other'] as const;
export type ServiceCategory = (typeof SERVICE_CATEGORIES)[number];
