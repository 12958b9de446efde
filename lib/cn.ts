import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names; a later class replaces an earlier one that sets the same property. */
export function cn(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
