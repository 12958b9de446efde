import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { cn } from '@/lib/cn';

const textVariants = cva('font-normal text-main', {
  variants: {
    variant: {
      hero: 'font-bold text-3xl',
      title: 'font-bold text-2xl',
      section: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'text-base',
      label: 'font-semibold text-sm',
      caption: 'text-sm text-muted',
      small: 'text-xs text-muted',
    },
    tone: {
      main: 'text-main',
      secondary: 'text-secondary',
      muted: 'text-muted',
      link: 'text-link',
      positive: 'text-positive',
      negative: 'text-negative',
      warning: 'text-warning',
      progress: 'text-progress',
    },
  },
  defaultVariants: { variant: 'body' },
});

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(textVariants({ variant, tone }), className)}
      {...props}
    />
  );
}
