// Serves the exported dev entry on the port given as the first argument.
import { createServer } from "node:http";
import sirv from "sirv";

const port = Number(process.argv[2]);
const serveFile = sirv("dev/build", { dotfiles: true, etag: true, maxAge: 3600 });

createServer((request, response) => {
  // view-shot lays a card out in an iframe that bypasses the dev entry's service worker.
  if (request.url.startsWith("/diary/")) response.writeHead(204).end();
  else serveFile(request, response);
}).listen(port, "localhost", () => process.send?.("listening"));
