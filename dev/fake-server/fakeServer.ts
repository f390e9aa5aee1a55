import { FakeApiError, type Route } from "./route";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { ingredientRoutes } from "./routes/ingredients";
import { kitRoutes } from "./routes/kits";
import { pushTokenRoutes } from "./routes/pushToken";
import { questionnaireRoutes } from "./routes/questionnaires";
import { recipeRoutes } from "./routes/recipes";
import { reportRoutes } from "./routes/reports";
import { shoppingRoutes } from "./routes/shopping";
import { syncedRecordRoutes } from "./routes/syncedRecords";
import { createState, type FakeAccount, type FakeState } from "./state";

const ROUTES: Route[] = [
  ...accountRoutes,
  ...syncedRecordRoutes,
  ...authRoutes,
  ...ingredientRoutes,
  ...kitRoutes,
  ...pushTokenRoutes,
  ...questionnaireRoutes,
  ...recipeRoutes,
  ...reportRoutes,
  ...shoppingRoutes,
];

/** An in-memory stand-in for the API. The contract suite keeps it in step with the real one. */
export class FakeServer {
  readonly state: FakeState = createState();
  /** Each request that arrived, as "POST /v1/kits". */
  readonly requests: string[] = [];
  isReachable = true;

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError("Network request failed");
    try {
      const body = await this.handleRequest(request);
      return body === undefined ? new Response(null, { status: 204 }) : buildResponse(200, body);
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      return buildResponse(error.status, { errorCode: error.errorCode, message: error.message });
    }
  };

  private async handleRequest(request: Request): Promise<unknown> {
    const url = new URL(request.url);
    const token = request.headers.get("Authorization")?.replace("Bearer ", "") ?? "";
    this.requests.push(`${request.method} ${url.pathname}`);
    for (const route of ROUTES) {
      const pattern = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
      const match = pattern.exec(decodeURI(url.pathname));
      if (!match || route.method !== request.method.toLowerCase()) continue;
      return route.handle({
        state: this.state,
        body: JSON.parse((await request.text()) || "null") as never,
        pathParameters: { ...match.groups },
        query: url.searchParams,
        token,
        getAccount: () => this.getAccount(token),
      });
    }
    throw new FakeApiError(404, "not_found");
  }

  private getAccount(token: string): FakeAccount {
    const account = this.state.accounts.find(({ tokens }) => tokens.includes(token));
    if (!account) throw new FakeApiError(401, "unauthorized");
    return account;
  }
}

function buildResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json" },
  });
}
