import type { RouteSample } from './route-sample';

const sampleFiles = import.meta.glob('./*.samples.ts', { eager: true, import: 'default' });

export const routeSamples: Record<string, RouteSample> = Object.assign({}, ...Object.values(sampleFiles));
