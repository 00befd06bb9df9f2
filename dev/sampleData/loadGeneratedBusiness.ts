import { toCalendarDate } from '../../src/shared/domain/calendarDate';
import type { FakeServices } from '../standIns/createFakeServices';
import { generateBusiness, type GenerationOptions } from './generateBusiness';
import { loadProBusiness } from './loadProBusiness';

export function loadGeneratedBusiness(
  services: FakeServices,
  options: GenerationOptions,
): Promise<void> {
  return loadProBusiness(
    services,
    generateBusiness(options, toCalendarDate(services.clock.getNow())),
  );
}
