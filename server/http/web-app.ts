import compression from 'compression';
import express, { type Router } from 'express';
import helmet from 'helmet';

/** Serves the exported web app, with its entry page for every deep link. */
export function createWebAppRouter(directory: string): Router {
  const router = express.Router();
  router.use(
    helmet.contentSecurityPolicy({
      directives: {
        // Picked photos are blob: and data: URLs, and the QR reader is WebAssembly.
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        upgradeInsecureRequests: null,
      },
    }),
    compression(),
  );
  // These paths carry a content hash.
  router.get(['/_expo/*path', '/assets/*path'], express.static(directory, { immutable: true, maxAge: '1y' }));
  router.use(express.static(directory));
  router.get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: directory }));
  return router;
}
