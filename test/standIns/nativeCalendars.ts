// Stand-ins for expo-calendar's native module, written from its Kotlin and its Swift source.
// The package's own JavaScript runs on top of them.

/** What is on the phone. An all-day event runs from its first date to its last. */
export interface Phone {
  status?: string;
  /** What the prompt turns `status` into. */
  answer?: string;
  /** The numbering system of the phone's locale. */
  digits?: string;
  calendars?: { id: string; title?: string; color?: string; account?: string; hidden?: boolean }[];
  events?: {
    id?: string;
    calendarId?: string;
    title?: string;
    start: string;
    end: string;
    allDay?: boolean;
    cancelled?: boolean;
  }[];
}

/** What the package finds as its native module. A test fills it with one of the two below. */
export const nativeModule = {};

const DAY_MS = 86_400_000;

const calendarsOn = (phone: Phone) => phone.calendars ?? [{ id: '1', title: 'Work' }];

const eventsIn = (phone: Phone, calendarIds: string[]) =>
  (phone.events ?? [])
    .map((event, index) => ({ id: String(index), calendarId: '1', allDay: false, ...event }))
    .filter(({ calendarId }) => calendarIds.includes(calendarId));

function permissionsOf(phone: Phone, translate: (status: string) => string) {
  const read = async () => ({ status: translate(phone.status ?? 'granted') });
  return {
    getCalendarPermissionsAsync: read,
    requestCalendarPermissionsAsync: jest.fn(() => {
      phone.status = phone.answer;
      return read();
    }),
    async check() {
      if ((await read()).status !== 'granted') throw new Error('CALENDAR permission is required');
    },
  };
}

export function androidCalendar(phone: Phone) {
  const { check, ...permissions } = permissionsOf(phone, (status) => status);
  const numbers = new Intl.NumberFormat('en', { numberingSystem: phone.digits });
  const write = (ms: number) =>
    new Date(ms).toISOString().replace(/\d/g, (digit) => numbers.format(Number(digit)));

  return {
    ...permissions,
    async getCalendarsAsync() {
      await check();
      return calendarsOn(phone).map(
        ({ id, title = null, color = '#000000', account = null, hidden }) => ({
          id,
          title,
          name: null,
          color,
          isVisible: !hidden,
          source: { name: account },
        }),
      );
    },
    async getEventsAsync(from: string, to: string, calendarIds: string[]) {
      await check();
      const visible = calendarsOn(phone).filter(
        ({ id, hidden }) => !hidden && calendarIds.includes(id),
      );
      return eventsIn(
        phone,
        visible.map(({ id }) => id),
      ).flatMap(({ id, calendarId, title = null, allDay, ...times }) => {
        const start = Date.parse(times.start);
        const end = Date.parse(times.end) + (allDay ? DAY_MS : 0);
        if (start < Date.parse(from) || end > Date.parse(to)) return [];
        return { id, calendarId, title, allDay, startDate: write(start), endDate: write(end) };
      });
    },
  };
}

export function iosCalendar(phone: Phone) {
  const { check, ...permissions } = permissionsOf(phone, (status) =>
    ['restricted', 'writeOnly'].includes(status) ? 'denied' : status,
  );

  return {
    ...permissions,
    async getCalendarsAsync(type: string | null) {
      await check();
      if (type !== 'event') throw new Error('REMINDERS permission is required');
      return calendarsOn(phone).map(({ id, title = '', color = null, account = '' }) => ({
        id,
        title,
        color,
        source: { name: account },
      }));
    },
    async getEventsAsync(from: string, to: string, calendarIds: string[]) {
      await check();
      return eventsIn(phone, calendarIds)
        .map(({ start, end, cancelled, ...event }) => ({
          ...event,
          startDate: new Date(event.allDay ? `${start}T00:00` : start).toISOString(),
          endDate: new Date(event.allDay ? `${end}T23:59:59` : end).toISOString(),
          status: cancelled ? 'cancelled' : 'confirmed',
        }))
        .filter(({ startDate, endDate }) => startDate < to && endDate > from);
    },
  };
}
