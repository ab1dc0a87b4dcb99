import assert from "node:assert/strict";
import { createTransportError } from "../../dev/fake-server/transportErrors";

const UPLOAD_PATH = "/sync/changes";
const UPLOAD_FAULT_PROBABILITY = 0.45;
const OTHER_FAULT_PROBABILITY = 0.08;

// deliveryCount copies of the request reach the server at once. With isDelayed, another one does in a later step.
const NO_FAULT = { name: "no fault", deliveryCount: 1, hasResponse: true };
const FAULTS = [
  { name: "dropped request", deliveryCount: 0, hasResponse: false },
  { name: "dropped response", deliveryCount: 1, hasResponse: false },
  { name: "delayed request", deliveryCount: 0, hasResponse: false, isDelayed: true },
  { name: "concurrent duplicate", deliveryCount: 2, hasResponse: true },
  { name: "delayed duplicate", deliveryCount: 1, hasResponse: true, isDelayed: true },
];
const UPLOAD_FAULTS = [...FAULTS, { ...NO_FAULT, name: "invalid token", authorization: "Bearer expired" }];

// These routes change no record, and would take a third of the server's CPU time.
const STUBBED_ROUTES = { "/sync/session": ({ token }) => ({ token }), "/teachers": () => [] };

/** Connects the devices to the server, and reports every upload and its results to the oracle. */
export function createFaultyNetwork({ server, oracle, random, trace }) {
  const delayedRequests = [];
  let isFaultInjectionEnabled = false;

  function drawFault(isUpload) {
    const probability = isUpload ? UPLOAD_FAULT_PROBABILITY : OTHER_FAULT_PROBABILITY;
    if (!isFaultInjectionEnabled || !random.drawChance(probability)) return NO_FAULT;
    const fault = random.drawItem(isUpload ? UPLOAD_FAULTS : FAULTS);
    trace.countEvent(fault.name);
    return fault;
  }

  /** Resolves to the response, and to the changes of an upload, each with its result. */
  async function exchangeMessages(device, config) {
    const createStubBody = STUBBED_ROUTES[config.url];
    if (createStubBody) return { response: { status: 200, data: createStubBody(device) }, changes: [] };
    const response = await server.sendRequest(config);
    assert(response.status < 500, `${config.url} returned status ${response.status}`);
    if (config.url !== UPLOAD_PATH || response.status === 401) return { response, changes: [] };
    const { results } = JSON.parse(response.data);
    const changes = JSON.parse(config.data).changes.map((change, index) => ({ ...change, result: results[index] }));
    return { response, changes };
  }

  async function deliverRequest(device, config, deliveryCount) {
    const deliveries = await Promise.all(Array.from({ length: deliveryCount }, () => exchangeMessages(device, config)));
    const changes = deliveries.flatMap((delivery) => delivery.changes);
    if (changes.length > 0) await oracle.checkUpload(changes);
    return deliveries[0];
  }

  async function transmitRequest(device, config) {
    const fault = drawFault(config.url === UPLOAD_PATH);
    trace.addLine(`  ${device.name} sends ${config.url}: ${fault.name}`);
    if (fault.authorization) config.headers.set("Authorization", fault.authorization);
    if (fault.isDelayed) delayedRequests.push({ device, config });
    const delivery = await deliverRequest(device, config, fault.deliveryCount);
    return fault.hasResponse ? delivery : null;
  }

  return {
    hasDelayedRequests: () => delayedRequests.length > 0,

    setFaultInjection(isEnabled) {
      isFaultInjectionEnabled = isEnabled;
    },

    /** The response is an operation of its own, so any number of other steps can precede its arrival. */
    async sendRequest(device, config) {
      const delivery = await device.scheduleOperation(() => transmitRequest(device, config));
      await device.scheduleOperation(() => {
        trace.addLine(`  ${device.name} receives ${delivery?.response.status ?? "a timeout"} for ${config.url}`);
        if (!STUBBED_ROUTES[config.url]) device.serverResponseCount += 1;
        oracle.edits.recordResults(device, delivery?.changes ?? []);
      });
      if (!delivery) throw createTransportError("timeout", config);
      return delivery.response;
    },

    async deliverDelayedRequest() {
      const [{ device, config }] = delayedRequests.splice(random.drawInteger(0, delayedRequests.length - 1), 1);
      trace.addLine(`a delayed ${config.url} of ${device.name} reaches the server`);
      await deliverRequest(device, config, 1);
    },
  };
}
