import type { paths } from "@/shared/api/schema.generated";
import type { Schemas } from "@/shared/api/types";

import type { FakeAccount, FakeState } from "./state";

type Method = "get" | "post" | "put" | "patch" | "delete";
type JsonBody<Part> = Part extends { content: { "application/json": infer Body } } ? Body : void;
type RequestBody<Operation> = Operation extends { requestBody: infer Part }
  ? JsonBody<Part>
  : never;
type ResponseBody<Operation> = Operation extends { responses: { 200: infer Part } }
  ? JsonBody<Part>
  : void;
type Parameters<Operation, Location extends string> = Operation extends {
  parameters: { [Key in Location]?: infer Values };
}
  ? NonNullable<Values>
  : never;

export interface RouteContext<Operation> {
  state: FakeState;
  body: RequestBody<Operation>;
  pathParameters: Record<keyof Parameters<Operation, "path">, string>;
  query: URLSearchParams;
  token: string;
  /** The caller's account. Throws the API's 401 if the token is not valid. */
  getAccount(): FakeAccount;
}

export interface Route {
  method: Method;
  path: string;
  handle(context: RouteContext<unknown>): unknown;
}

/** Declares a handler whose request and response are typed from the OpenAPI document. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handle: (
    context: RouteContext<paths[Path][RouteMethod]>,
  ) => ResponseBody<paths[Path][RouteMethod]>,
): Route {
  return { method, path, handle: handle as Route["handle"] };
}

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: Schemas["ErrorCode"],
  ) {
    super(errorCode);
  }
}
