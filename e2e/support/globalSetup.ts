import { startStack } from './startStack';

export default function setUpStack() {
  return startStack({ needsWorker: !process.env.E2E_NO_WORKER });
}
