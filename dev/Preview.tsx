import { Root } from '@Routes/Root';
import { connectOnDevice } from '@Storage/deviceConnection';

import { type Scenario, scenarioServices } from '../test/standIns/scenario';

declare global {
  var daymasonScenario: Scenario | undefined;
}

const scenario = globalThis.daymasonScenario ?? {};

// A file of its own keeps a scenario out of the real app's data at the same address.
const services = scenarioServices(scenario, () =>
  connectOnDevice(scenario.storage === 'memory' ? ':memory:' : 'preview.db'),
);

export default function Preview() {
  return <Root services={services} />;
}
