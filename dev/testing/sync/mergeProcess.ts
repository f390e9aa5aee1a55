import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import type { ShoppingItem } from "@/features/shopping/domain/shoppingItem";
import type { Schemas } from "@/shared/api/types";

export interface MergeReply {
  result: Schemas["ShoppingSyncResult"];
  /** Every stored row, tombstones included. */
  rows: (ShoppingItem & { deleted: boolean })[];
}

/** Starts the server's own merge code, in server/dev/merge_process.py. */
export function startMergeProcess() {
  const child = spawn("poetry", ["run", "python", "-m", "dev.merge_process"], {
    cwd: path.join(__dirname, "../../../server"),
    stdio: ["pipe", "pipe", "inherit"],
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  return {
    async applyRequest(listId: number, receivedAt: number, request: unknown): Promise<MergeReply> {
      const command = { listId, receivedAt: new Date(receivedAt).toISOString(), request };
      child.stdin.write(`${JSON.stringify(command)}\n`);
      const { value, done } = await lines.next();
      if (done) throw new Error("dev.merge_process exited without a reply.");
      return JSON.parse(value);
    },
    async stop() {
      child.stdin.end();
      await once(child, "exit");
    },
  };
}

export type MergeProcess = ReturnType<typeof startMergeProcess>;
