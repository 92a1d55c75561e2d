import type { CalendarEntry, CalendarService } from '../../src/services/system';

export class FakeCalendarService implements CalendarService {
  readonly entries: CalendarEntry[] = [];

  async addEvent(entry: CalendarEntry): Promise<void> {
    this.entries.push(entry);
  }
}
