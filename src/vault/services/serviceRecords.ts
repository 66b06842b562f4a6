import { formatUuid, UUID_BYTES } from '../../lib/formatUuid';
import { createSearchText } from '../../lib/searchServices';
import type { ServiceDetails, ServiceSummary } from '../../lib/service';
import { areDetailsValid } from '../../lib/validateDetails';
import type { DetailsField } from '../../lib/validateDetails';
import type { DevicePlatform } from '../../platform/DevicePlatform';
import type {
  CountedService,
  ServiceRecord,
} from '../../storage/serviceRepository';
import { InvalidInputError } from '../errors';
import type { ValueLocation } from '../keys/envelope';
import type { Session } from '../Session';

function getFieldLocation(id: string, field: DetailsField): ValueLocation {
  return `services/${id}/${field}`;
}

export function encryptDetails(
  session: Session,
  id: string,
  details: ServiceDetails,
): Pick<ServiceRecord, keyof ServiceDetails> {
  if (!areDetailsValid(details)) {
    throw new InvalidInputError(
      'details has a missing or overlong field, or an invalid lowThreshold',
    );
  }
  const { name, accountLabel, notes, lowThreshold } = details;
  const encryptField = (field: DetailsField, text: string): string =>
    session.encryptText(getFieldLocation(id, field), text);
  return {
    name: encryptField('name', name),
    accountLabel: accountLabel
      ? encryptField('accountLabel', accountLabel)
      : null,
    notes: notes ? encryptField('notes', notes) : null,
    lowThreshold,
  };
}

export function createServiceRecord(
  { clock, crypto }: DevicePlatform,
  session: Session,
  details: ServiceDetails,
): ServiceRecord {
  const id = formatUuid(crypto.getRandomBytes(UUID_BYTES));
  const now = clock.getEpochMs();
  return {
    id,
    ...encryptDetails(session, id, details),
    lowAlertSentAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns null for an absent field and for an unreadable one. */
function decryptField(
  session: Session,
  record: ServiceRecord,
  field: DetailsField,
): string | null {
  const envelope = record[field];
  return envelope === null
    ? null
    : session.decryptText(getFieldLocation(record.id, field), envelope);
}

export function toServiceSummary(
  session: Session,
  record: CountedService,
): ServiceSummary {
  const name = decryptField(session, record, 'name');
  const accountLabel = decryptField(session, record, 'accountLabel');
  const notes = decryptField(session, record, 'notes');
  return {
    id: record.id,
    name,
    accountLabel,
    notes,
    hasUnreadableDetails:
      name === null ||
      (accountLabel === null && record.accountLabel !== null) ||
      (notes === null && record.notes !== null),
    searchText: createSearchText({ name, accountLabel, notes }),
    lowThreshold: record.lowThreshold,
    remainingCount: record.remainingCount,
    totalCount: record.totalCount,
  };
}
