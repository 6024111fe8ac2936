// A build replaces this file. Under `npm run dev` it removes the worker that a build left at the same address.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', () => self.registration.unregister());
