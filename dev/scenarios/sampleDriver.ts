import { plainCalendar } from '../../src/domain/calendar';
import { FEDERAL_RULES } from '../../src/domain/hours/ruleBooks';
import type { Driver, DriverRules } from '../../src/domain/records';
import { isoOf, type Minute } from '../../src/domain/time';

export const SAMPLE_TRUCK = 'truck-123';

export function sampleDriver(
  homeTz: string,
  rules: Partial<DriverRules>,
  createdAt: Minute,
): Driver {
  return {
    profile: {
      id: 'sample-driver',
      driverName: 'Sample Driver',
      licenseNo: 'S1234567',
      licenseState: 'TX',
      exemption: 'pre2000',
      eldNoticeAck: true,
      createdAt: isoOf(createdAt),
      ...plainCalendar(homeTz),
      ...FEDERAL_RULES,
      ...rules,
      earlierRules: [],
      earlierIdentities: [],
      farmWork: false,
    },
    carrier: {
      name: 'Sample Freight LLC',
      usdot: '1234567',
      mainOffice: '100 Main St, Dallas, TX',
      homeTerminal: '200 Depot Rd, Fort Worth, TX',
    },
    earlierCarriers: [],
    vehicles: [
      { id: SAMPLE_TRUCK, unit: '123', plate: 'TX R12 345', archived: false },
    ],
    currentVehicleId: SAMPLE_TRUCK,
  };
}
