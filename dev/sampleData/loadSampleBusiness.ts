import { toCalendarDate } from '../../src/shared/domain/calendarDate';
import type { FakeServices } from '../standIns/createFakeServices';
import { createSampleBusiness } from './createSampleBusiness';
import { loadProBusiness } from './loadProBusiness';

export function loadSampleBusiness(services: FakeServices): Promise<void> {
  return loadProBusiness(services, createSampleBusiness(toCalendarDate(services.clock.getNow())));
}
