import { parseRequest, settleResponse } from "./axiosMessages";
import { applyFault, FAULTS } from "./faults";

function takeMatchingRule(rules, request) {
  const rule = rules.find(({ path, remainingCount }) => remainingCount > 0 && request.path.includes(path));
  if (rule) {
    rule.remainingCount -= 1;
  }
  return rule;
}

/** Creates the axios adapter around handleRequest, with the switches of the connection between app and server. */
export function createTransport(handleRequest) {
  const requests = [];
  const faultRules = [];
  const pauseRules = [];

  return {
    requests,

    async httpAdapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      const faultRule = takeMatchingRule(faultRules, request);
      const answerRequest = () => handleRequest(request);
      const response = await (faultRule ? applyFault(faultRule.fault, config, answerRequest) : answerRequest());
      try {
        return settleResponse(config, response);
      } finally {
        await takeMatchingRule(pauseRules, request)?.waitForResume();
      }
    },

    /** Answers the next `count` requests whose path contains `path` with fault. The default is every request. */
    setFault(fault, { path = "", count = Infinity } = {}) {
      if (!FAULTS.includes(fault)) {
        throw new Error(`fault ${fault} is not one of ${FAULTS.join(", ")}`);
      }
      faultRules.push({ fault, path, remainingCount: count });
    },

    clearFaults() {
      faultRules.length = 0;
    },

    /** Withholds the next response for `path`. Resolves, once it is ready, to the function that delivers it. */
    pauseNextResponse(path) {
      return new Promise((reportPause) => {
        pauseRules.push({ path, remainingCount: 1, waitForResume: () => new Promise((resume) => reportPause(resume)) });
      });
    },
  };
}
