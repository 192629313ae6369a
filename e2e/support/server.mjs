// Serves the exported dev entry on the port given as the first argument.
import { createServer } from "node:http";
import sirv from "sirv";

const port = Number(process.argv[2]);

createServer(sirv("dev/build", { dotfiles: true, etag: true, maxAge: 3600 })).listen(
  port,
  "localhost",
  () => process.send?.("listening")
);
