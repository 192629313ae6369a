// A service worker that serves the stand-in file store, so that file URIs work in <img>.

async function readFile(pathname) {
  const names = pathname.slice(1).split("/");
  const fileName = names.pop();
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name);
  return (await directory.getFileHandle(fileName)).getFile();
}

// A first load or a hard reload starts uncontrolled, so each page asks to be claimed.
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (!pathname.startsWith("/diary/")) return;
  // A missing file gets an empty body, which fails to decode as it would on a phone.
  event.respondWith(
    readFile(pathname)
      .catch(() => "")
      .then((body) => new Response(body))
  );
});
