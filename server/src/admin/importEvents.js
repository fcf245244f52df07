import { OperatorError } from '../errors.js';
import { importEvents } from '../modules/events/importService.js';
import { DATE_ORDERS } from './dateTimeCell.js';
import { parseEventCsv } from './eventCsv.js';
import { readImportFile } from './importRows.js';

export const importEventsCommand = {
  name: 'import-events',
  usage: `FILE [--date-order ${DATE_ORDERS.join('|')}]`,
  options: { 'date-order': { type: 'string' } },

  async run(context, { values: { 'date-order': dateOrder }, positionals }) {
    if (positionals.length !== 1) {
      throw new OperatorError(`import-events takes one FILE, received ${positionals.length}`);
    }
    if (dateOrder !== undefined && !DATE_ORDERS.includes(dateOrder)) {
      throw new OperatorError(
        `--date-order must be one of ${DATE_ORDERS.join(', ')}, received "${dateOrder}"`,
      );
    }
    const events = parseEventCsv(await readImportFile(positionals[0]), dateOrder);
    const { createdCount, updatedCount, unchangedCount } = await importEvents(context, events);
    return `Events: ${createdCount} created, ${updatedCount} updated, ${unchangedCount} unchanged.`;
  },
};
