import { Root } from '@Routes/Root';
import { deviceCalendar } from '@Services/deviceCalendar';
import { connectOnDevice } from '@Storage/deviceConnection';
import { openRepository } from '@Storage/sqlRepository';
import type { AppServices } from '@Stores/services';

const services: AppServices = {
  openRepository: async (firstSettings) => openRepository(await connectOnDevice(), firstSettings),
  calendar: deviceCalendar,
};

export default function App() {
  return <Root services={services} />;
}
