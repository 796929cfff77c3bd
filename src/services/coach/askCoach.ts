import type { ProfileSettings } from "@/src/domain/records";
import { getErrorCode } from "@/src/services/api/apiError";
import { sendRequest, type ApiClient, type ApiSchemas } from "@/src/services/api/client";
import type { Clock } from "@/src/services/clock";
import { appendMessage, setMessageStatus } from "@/src/storage/coachMessages";
import { runInTransaction, type AccountScope } from "@/src/storage/database";

import { buildCoachContext } from "./coachContext";

/** Longer than the server's default wait for a language model. */
const REPLY_TIMEOUT_MS = 40_000;

export type CoachQuota = ApiSchemas["CoachQuota"];
export type CoachQuestion = { id: string; text: string };

type Dependencies = { api: ApiClient; clock: Clock; scope: AccountScope; profile: ProfileSettings };

async function fetchReply(
  { api, clock, scope, profile }: Dependencies,
  { id, text }: CoachQuestion,
): Promise<ApiSchemas["CoachReply"]> {
  const context = await buildCoachContext(scope, profile, clock.getNow());
  const postMessage = (requestId: string): Promise<ApiSchemas["CoachReply"]> =>
    sendRequest(
      (signal) => api.POST("/coach/messages", { body: { id: requestId, text, context }, signal }),
      REPLY_TIMEOUT_MS,
    );
  try {
    return await postMessage(id);
  } catch (error) {
    if (getErrorCode(error) !== "message_conflict") throw error;
    // The first reply was lost and the context has changed since, which makes this a new question.
    return postMessage(`${id}:${clock.getNow().getTime()}`);
  }
}

/** Stores the question, then its reply. On an error the question is stored as failed. */
export async function askCoach(
  dependencies: Dependencies,
  question: CoachQuestion,
  onStored: () => void,
): Promise<CoachQuota> {
  const { clock, scope, profile } = dependencies;
  await appendMessage(
    scope,
    { ...question, role: "user", links: [], status: "sending" },
    clock.getNow(),
  );
  onStored();
  try {
    const { text, quota, ...reply } = await fetchReply(dependencies, question);
    const links = reply.links.map((link) => ({ ...link, transposition: profile.transposition }));
    await runInTransaction(scope, async (transaction) => {
      // The account's rows may have been erased during the request.
      if (!(await setMessageStatus(transaction, question.id, "sent"))) return;
      await appendMessage(
        transaction,
        { id: `${question.id}:reply`, role: "coach", text, links, status: "sent" },
        clock.getNow(),
      );
    });
    return quota;
  } catch (error) {
    await setMessageStatus(scope, question.id, "failed");
    throw error;
  }
}
