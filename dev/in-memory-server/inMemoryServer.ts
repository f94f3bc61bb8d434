import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { type Context, Hono } from "hono";
import { cors } from "hono/cors";
import { v5 as createUuidV5 } from "uuid";

import { buildCannedEnrichment, SAMPLE_AUDIO } from "./cannedContent";
import { LearnerData } from "./learnerData";
import { createLessonRoutes } from "./lessonRoutes";
import type { Schemas, ServerEnvironment, Switches } from "./types";

const SLOW_DELAY_MS = 3000;

/** A stand-in for the API. A login name is also its session token. */
export class InMemoryServer {
  readonly switches: Switches = { failLessons: false, slow: false, unreachable: false };
  readonly learners = new Map<string, LearnerData>();
  readonly deletedLoginNames = new Set<string>();
  /** Tokens that get HTTP 401 until their next sign-in. */
  readonly expiredTokens = new Set<string>();
  epoch = randomUUID();
  readonly app = new Hono<ServerEnvironment>();

  constructor() {
    this.app.use(cors({ origin: (origin) => (/\/\/localhost:\d+$/.test(origin) ? origin : null) }));
    this.addPublicRoutes();
    this.app.use(async (context, next) => {
      const token = getToken(context);
      if (this.deletedLoginNames.has(token)) return context.json({ code: "account_deleted" }, 410);
      if (!token || this.expiredTokens.has(token))
        return context.json({ code: "unauthorized" }, 401);
      context.set("learner", this.getLearner(token));
      return next();
    });
    this.addAccountRoutes();
    this.addWordRoutes();
    this.app.route("/lessons", createLessonRoutes(this.switches));
  }

  getLearner(loginName: string): LearnerData {
    const learner =
      this.learners.get(loginName) ??
      new LearnerData({
        id: createUuidV5(loginName, createUuidV5.URL),
        authSubject: loginName,
        email: `${loginName}@example.com`,
        entitlement: "free",
        createdAt: new Date().toISOString(),
      });
    this.learners.set(loginName, learner);
    return learner;
  }

  private addPublicRoutes(): void {
    this.app
      .get("/health", (context) => context.json({ status: "ok" } satisfies Schemas["Health"]))
      .patch("/switches", async (context) =>
        context.json(Object.assign(this.switches, await context.req.json<Partial<Switches>>())),
      )
      .use(async (context, next) => {
        if (this.switches.unreachable) return context.body(null, 503);
        if (this.switches.slow) await sleep(SLOW_DELAY_MS);
        return next();
      })
      .get("/sample.m4a", respondWithAudio)
      .post("/auth/signin", async (context) => {
        const { code } = await context.req.json<Schemas["SignInRequest"]>();
        this.expiredTokens.delete(code);
        this.deletedLoginNames.delete(code);
        const { user } = this.getLearner(code);
        return context.json({ token: code, user } satisfies Schemas["SignInResponse"]);
      });
  }

  private addAccountRoutes(): void {
    this.app
      .post("/auth/signout", (context) => context.body(null, 204))
      .get("/account", (context) => context.json(context.var.learner.getAccount()))
      .delete("/account", (context) => {
        this.learners.delete(getToken(context));
        this.deletedLoginNames.add(getToken(context));
        return context.body(null, 204);
      })
      .post("/billing/receipts", (context) => {
        context.var.learner.user.entitlement = "premium";
        return context.json(context.var.learner.getAccount());
      });
  }

  private addWordRoutes(): void {
    this.app
      .post("/sync/push", async (context) => {
        const { operations } = await context.req.json<Schemas["PushRequest"]>();
        return context.json({
          results: operations.map((operation) => context.var.learner.processOperation(operation)),
        } satisfies Schemas["PushResponse"]);
      })
      .get("/sync/pull", (context) => {
        const rows = context.var.learner.pullRows(Number(context.req.query("sinceRevision")));
        return context.json({ epoch: this.epoch, ...rows } satisfies Schemas["PullResponse"]);
      })
      .post("/words/enrich", async (context) => {
        const { wordIds } = await context.req.json<Schemas["EnrichRequest"]>();
        const { learner } = context.var;
        const getRows = (): Schemas["WordRecord"][] =>
          wordIds.flatMap((wordId) => learner.words.get(wordId) ?? []);
        for (const { id, text } of getRows()) {
          learner.updateRow(learner.words, id, buildCannedEnrichment(text));
        }
        return context.json({ words: getRows() } satisfies Schemas["EnrichResponse"]);
      })
      .get("/words/:id/pronunciation", respondWithAudio);
  }
}

function getToken(context: Context): string {
  return context.req.header("Authorization")?.replace("Bearer ", "") ?? "";
}

function respondWithAudio(context: Context): Response {
  return context.body(SAMPLE_AUDIO, 200, { "Content-Type": "audio/mp4" });
}
