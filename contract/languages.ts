export const LANGUAGES = ['vi', 'en'] as const;
