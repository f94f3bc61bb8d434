import { serve } from "@hono/node-server";

import { InMemoryServer } from "./inMemoryServer";

const [hostname, port] = process.argv.slice(2);

serve({ fetch: new InMemoryServer().app.fetch, hostname, port: Number(port) });
