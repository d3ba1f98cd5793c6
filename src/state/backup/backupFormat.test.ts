import { parseBackup, serializeBackup } from './backupFormat';
import { createSampleRecords } from '../../../dev/sampleHistory';
import { TONIGHT } from '../../../test/createTestStore';
import { createLog, HEALTH_EVENT } from '../../../test/state/records';

const BACKUP = { exportedAt: 1000, records: createSampleRecords(14, TONIGHT) };
const TEXT = serializeBackup(BACKUP);

function replaceFields(fields: object) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...fields });
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

it.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['indentation and CRLF', JSON.stringify(JSON.parse(TEXT), null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(JSON.parse(TEXT, reverseKeys))],
  ['an unknown field', replaceFields({ note: 'June' })],
])('reads the same backup with %s', (_, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

it.each([
  ['an empty file', '', 'isn’t a Tawny backup'],
  ['a CSV export', 'night,drops,source,prep\r\n', 'isn’t a Tawny backup'],
  ['other JSON', '{"version":1}', 'isn’t a Tawny backup'],
  ['a truncated backup', TEXT.slice(0, 200), 'incomplete or damaged'],
  ['a newer version', replaceFields({ version: 2, nightLogs: {} }), 'newer version'],
  ['a missing collection', replaceFields({ bottles: undefined }), 'bottles are missing'],
  ['an invalid profile', replaceFields({ profile: {} }), 'settings are missing or damaged'],
  [
    'an impossible date',
    replaceFields({ nightLogs: [createLog({ nightDate: '2027-02-30' })] }),
    'date of night 1',
  ],
  ['a health event', replaceFields({ habitEvents: [HEALTH_EVENT] }), 'habit of 10 June 2027'],
])('refuses %s with its cause', (_, text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});
