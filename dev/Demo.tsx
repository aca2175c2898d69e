import { Root } from '@Routes/Root';
import { readClock } from '@Services/clock';
import { connectOnDevice } from '@Storage/deviceConnection';

import { scenarioServices } from '../test/standIns/scenario';
import { sampleDay } from './sampleDay';

const services = scenarioServices(sampleDay(readClock().day), () => connectOnDevice(':memory:'));

export default function Demo() {
  return <Root services={services} />;
}
