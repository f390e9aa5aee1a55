import { buildAdditionChanges, buildUserAddition } from "@/features/shopping/domain/additions";
import { buildEdit, type ShoppingChange } from "@/features/shopping/domain/shoppingItem";

import type { MergeProcess } from "./mergeProcess";
import { SimulatedDevice, waitUntilIdle } from "./simulatedDevice";

export type Action =
  | { type: "add" | "rename"; text: string; foodId: string | null }
  | { type: "toggle" | "delete" | "restart" | "reconnect" }
  /** "deliver" makes the server handle a request, again if it has already. */
  | { type: "deliver" | "respond" | "fail" };

export interface Step {
  action: Action;
  deviceIndex: number;
  /** Selects the item or request, modulo their number. */
  targetIndex: number;
  delayMs: number;
  /** The device's requests are then delivered and answered without delay. */
  isNetworkFast: boolean;
}

export interface RecordedEdit {
  change: ShoppingChange;
  deviceIndex: number;
  trueTime: number;
  /** Of the request that first brought it to the server. Undefined if none has. */
  transitMs?: number;
}

interface Exchange {
  deviceIndex: number;
  sentTime: number;
  /** Undefined for a GET. */
  body?: { changes: ShoppingChange[] };
  responseBody?: unknown;
  isOpen: boolean;
  resolve(response: Response): void;
  reject(error: Error): void;
}

function selectTarget<Target>(targets: Target[], targetIndex: number): Target | undefined {
  return targets[targetIndex % targets.length];
}

/** Devices with skewed clocks, and a network on which the schedule moves every message. */
export class Simulation {
  readonly devices: SimulatedDevice[];
  /** An edit's `category` is its index here, which identifies the edit that a row holds. */
  readonly edits: RecordedEdit[] = [];
  private readonly exchanges: Exchange[] = [];
  private trueTime = Date.UTC(2027, 0, 10);

  constructor(
    private readonly server: MergeProcess,
    private readonly listId: number,
    private readonly clockSkewsMs: number[],
  ) {
    this.devices = clockSkewsMs.map(
      (_, index) =>
        new SimulatedDevice(`device-${index}`, (request) => this.captureRequest(index, request)),
    );
  }

  async runSchedule(steps: Step[]) {
    for (const [index, device] of this.devices.entries()) {
      await this.runOnDevice(index, () => device.start());
    }
    for (const step of steps) {
      this.trueTime += step.delayMs;
      await this.runOnDevice(step.deviceIndex, () => this.performAction(step));
      if (step.isNetworkFast) await this.completeExchanges(step.deviceIndex);
    }
    // The first round empties the queues, and the second reads the result.
    for (const [index, device] of [...this.devices.entries(), ...this.devices.entries()]) {
      await this.completeExchanges(index);
      await this.runOnDevice(index, () => device.reconnect());
      await this.completeExchanges(index);
    }
  }

  /** A request with no changes reads the list. */
  readServer() {
    return this.server.applyRequest(this.listId, this.trueTime, {
      sentAt: new Date(),
      changes: [],
    });
  }

  private async runOnDevice(deviceIndex: number, operation: () => unknown) {
    jest.setSystemTime(this.trueTime + this.clockSkewsMs[deviceIndex]!);
    await operation();
    await waitUntilIdle();
  }

  private async performAction({ action, deviceIndex, targetIndex }: Step) {
    const device = this.devices[deviceIndex]!;
    const exchanges = this.exchanges.filter((exchange) => exchange.deviceIndex === deviceIndex);
    const openExchanges = exchanges.filter(({ isOpen }) => isOpen);
    const openExchange = selectTarget(openExchanges, targetIndex);
    switch (action.type) {
      case "restart":
        device.stop();
        openExchanges.forEach((exchange) => (exchange.isOpen = false));
        return device.start();
      case "reconnect":
        return device.reconnect();
      case "deliver": {
        const exchange = selectTarget(exchanges, targetIndex);
        return exchange && this.deliverRequest(exchange);
      }
      case "respond":
        return openExchange && this.sendResponse(openExchange);
      case "fail":
        if (!openExchange) return;
        openExchange.isOpen = false;
        return openExchange.reject(new TypeError("Network request failed"));
      default:
        return this.editItem(action, deviceIndex, targetIndex);
    }
  }

  private async editItem(action: Action, deviceIndex: number, targetIndex: number) {
    const device = this.devices[deviceIndex]!;
    const items = device.readItems();
    const item = selectTarget(items, targetIndex);
    const category = String(this.edits.length);
    const updatedAt = new Date().toISOString();
    const content = "text" in action ? { text: action.text, foodId: action.foodId } : undefined;
    const edit =
      action.type === "add"
        ? buildAdditionChanges(
            items,
            [buildUserAddition({ ...content!, category })],
            () => category,
            updatedAt,
          )[0]
        : item &&
          buildEdit(item, {
            ...content,
            checked: item.checked !== (action.type === "toggle"),
            deleted: action.type === "delete",
          });
    if (!edit) return;
    const change = { ...edit, category, updatedAt };
    this.edits.push({ change, deviceIndex, trueTime: this.trueTime });
    await device.enqueueChange(change);
  }

  private async captureRequest(deviceIndex: number, request: Request) {
    const body = request.method === "POST" ? await request.json() : undefined;
    return new Promise<Response>((resolve, reject) => {
      const sentTime = this.trueTime;
      this.exchanges.push({ deviceIndex, sentTime, body, isOpen: true, resolve, reject });
    });
  }

  private async deliverRequest(exchange: Exchange) {
    if (!exchange.body) {
      exchange.responseBody = (await this.readServer()).result.items;
      return;
    }
    const reply = await this.server.applyRequest(this.listId, this.trueTime, exchange.body);
    exchange.responseBody = reply.result;
    for (const { category } of exchange.body.changes) {
      this.edits[Number(category)]!.transitMs ??= this.trueTime - exchange.sentTime;
    }
  }

  private async sendResponse(exchange: Exchange) {
    if (!exchange.responseBody) await this.deliverRequest(exchange);
    exchange.isOpen = false;
    exchange.resolve(new Response(JSON.stringify(exchange.responseBody)));
  }

  private async completeExchanges(deviceIndex: number) {
    const findOpenExchange = () =>
      this.exchanges.find((exchange) => exchange.isOpen && exchange.deviceIndex === deviceIndex);
    for (let exchange = findOpenExchange(); exchange; exchange = findOpenExchange()) {
      await this.runOnDevice(deviceIndex, () => this.sendResponse(exchange));
    }
  }
}
