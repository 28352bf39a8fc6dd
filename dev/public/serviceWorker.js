// Serves the preview's file system from Cache Storage, so that an <img> can load its URIs.
self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/device/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});

self.addEventListener('install', () => self.skipWaiting());

// A page starts uncontrolled on its first visit and after a hard reload, and then asks for this.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
